// For TypeORM's command line, which writes migrations.
import { DataSource } from 'typeorm';
import { dataSourceOptions } from './options.js';

export default new DataSource(dataSourceOptions(process.env.DATABASE_URL));
