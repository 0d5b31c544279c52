import { DataSource } from 'typeorm';
import { getDataSourceOptions } from '../src/database/data-source-options';
import { getDatabaseUrl } from './databases';

export default new DataSource(getDataSourceOptions(getDatabaseUrl()));
