import { Module } from '@nestjs/common';
import { EstablishmentsService } from './establishments.service';

@Module({ providers: [EstablishmentsService], exports: [EstablishmentsService] })
export class EstablishmentsModule {}
