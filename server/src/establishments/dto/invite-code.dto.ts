export class InviteCodeDto {
  inviteCode!: string;
}
