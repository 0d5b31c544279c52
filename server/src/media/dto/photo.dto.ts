import { ApiProperty } from '@nestjs/swagger';
import { IsOptional } from 'class-validator';
import { IsId } from '../../common/validators';

export class PhotoKeyDto {
  @IsId()
  photoKey!: string;
}

export class PhotoUploadDto {
  @ApiProperty({ type: 'string', format: 'binary', description: 'A JPEG of at most 5 MB.' })
  file!: string;

  /** Defaults to the SHA-256 of file. */
  @IsOptional()
  @IsId()
  photoKey?: string;
}
