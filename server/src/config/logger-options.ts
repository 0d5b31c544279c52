import type { SerializedError } from 'pino';
import type { Options } from 'pino-http';

export function getLoggerOptions(level: string): Options {
  return {
    level,
    redact: { paths: ['req.headers', 'res.headers'], remove: true },
    serializers: {
      // The other fields of a failed query (parameters, detail, where, driverError) quote the rows.
      err: ({ type, message, code, stack }: SerializedError) => ({ type, message, code, stack }),
    },
  };
}
