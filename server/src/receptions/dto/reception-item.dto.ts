export class ReceptionItemDto {
  productName!: string;
  lot?: string | null;
  useBy?: string | null;
}
