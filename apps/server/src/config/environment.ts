import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Reads settings in groups, and collects every error so that one start reports them all. */
export interface EnvironmentReader {
  /** Returns undefined if a setting of the group is missing or invalid. */
  readGroup: <Schema extends z.ZodObject>(schema: Schema) => z.infer<Schema> | undefined;
  /** Like `readGroup`, but a group with none of its settings is valid. */
  readOptionalGroup: <Schema extends z.ZodObject>(schema: Schema) => z.infer<Schema> | undefined;
  /** One line for each setting, without its value. */
  errorMessages: string[];
}

export class ConfigError extends Error {
  constructor(errorMessages: string[]) {
    super(
      ['Invalid configuration (see docs/configuration.md):', ...new Set(errorMessages)].join(
        '\n  ',
      ),
    );
  }
}

/** A path, parsed to the file's content. */
const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch (error) {
    context.addIssue(`names a file that cannot be read (${(error as NodeJS.ErrnoException).code})`);
    return z.NEVER;
  }
});

/** A path, parsed by `parseContent`. Its error is discarded, since it could quote a secret. */
export function createFileSchema<Value>(
  formatName: string,
  parseContent: (content: Buffer) => Value,
): z.ZodType<Value, string> {
  return fileContentSchema.transform((content, context) => {
    try {
      return parseContent(content);
    } catch {
      context.addIssue(`must name ${formatName}`);
      return z.NEVER;
    }
  });
}

export const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'must be an https:// URL',
  abort: true,
});

export const commaSeparatedListSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

export function createEnvironmentReader(environment: NodeJS.ProcessEnv): EnvironmentReader {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const reader: EnvironmentReader = {
    errorMessages: [],
    readGroup(schema) {
      const { data, error } = schema.safeParse(values);
      for (const { path, message } of error?.issues ?? []) {
        const name = String(path[0]);
        reader.errorMessages.push(
          `${name}: ${values[name] === undefined ? 'is missing' : message}`,
        );
      }
      return data;
    },
    readOptionalGroup: (schema) =>
      Object.keys(schema.shape).some((name) => values[name]) ? reader.readGroup(schema) : undefined,
  };
  return reader;
}
