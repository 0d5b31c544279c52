import { dropDatabase, getDatabaseUrl } from '../dev/databases';

export default function dropTestDatabase() {
  return dropDatabase(getDatabaseUrl());
}
