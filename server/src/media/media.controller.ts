import {
  Body,
  Controller,
  Get,
  Header,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBearerAuth, ApiConsumes, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { User } from '../users/entities/user.entity';
import { PhotoKeyDto, PhotoUploadDto } from './dto/photo.dto';
import { MediaService } from './media.service';
import { PhotoUploadInterceptor } from './photo-upload.interceptor';

@ApiBearerAuth()
@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @UseInterceptors(PhotoUploadInterceptor)
  @ApiConsumes('multipart/form-data')
  async uploadPhoto(
    @CurrentUser() user: User,
    @Body() body: PhotoUploadDto,
    @UploadedFile() file?: { buffer: Buffer },
  ): Promise<PhotoKeyDto> {
    const content = file?.buffer ?? Buffer.alloc(0);
    return { photoKey: await this.media.storePhoto(user.establishmentId, content, body.photoKey) };
  }

  @Get(':photoKey')
  // Phones keep their own bounded cache, which an HTTP cache would duplicate.
  @Header('Cache-Control', 'no-store')
  @ApiProduces('image/jpeg')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async downloadPhoto(
    @CurrentUser() user: User,
    @Param() { photoKey }: PhotoKeyDto,
  ): Promise<StreamableFile> {
    const content = await this.media.readPhoto(user.establishmentId, photoKey);
    return new StreamableFile(content, { type: 'image/jpeg' });
  }
}
