import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';

import type { Problem } from './problems';

/** A valid item and the file that defines it. */
export type SourceEntry<Item> = Readonly<{ file: string; item: Item }>;

export type SourceFile<Item> = Readonly<{ entries: SourceEntry<Item>[]; problems: Problem[] }>;

const itemIdSchema = z.object({ id: z.union([z.string(), z.number()]) });

function describeIssue({ code, input, message }: z.core.$ZodIssue): string {
  if (code === 'custom') return message;
  if (input === undefined) return 'is required';
  if (code === 'invalid_type' && typeof input === 'number') {
    return `${message} (${input}); quote a number that is text`;
  }
  return typeof input === 'object' ? message : `${message}, got ${JSON.stringify(input)}`;
}

function rejectFile(file: string, messages: readonly string[]): SourceFile<never> {
  return { entries: [], problems: messages.map((message) => ({ file, message })) };
}

/** Parses each item of a YAML list separately, so that an invalid item hides no other problem. */
export function readSourceFile<Item>(
  rootDirectory: string,
  file: string,
  schema: z.ZodType<Item>,
): SourceFile<Item> {
  const bytes = readFileSync(path.join(rootDirectory, file));
  if (!isUtf8(bytes)) return rejectFile(file, ['encoding must be UTF-8']);

  const document = parseDocument(new TextDecoder().decode(bytes));
  const syntaxErrors = [...document.errors, ...document.warnings].map(({ message }) => message);
  if (syntaxErrors.length > 0) return rejectFile(file, syntaxErrors);

  let inputs: unknown;
  try {
    inputs = document.toJS();
  } catch (error) {
    // An unquoted scalar that starts with "*" is an unresolved alias, which only toJS detects.
    return rejectFile(file, [String(error)]);
  }
  if (!Array.isArray(inputs) || inputs.length === 0) {
    return rejectFile(file, ['expected a top-level list with at least one item']);
  }

  const entries: SourceEntry<Item>[] = [];
  const problems: Problem[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) {
      entries.push({ file, item: result.data });
      continue;
    }
    const id = String(itemIdSchema.safeParse(input).data?.id ?? `item ${index + 1}`);
    for (const issue of result.error.issues) {
      problems.push({ file, id, field: issue.path.join('.'), message: describeIssue(issue) });
    }
  }
  return { entries, problems };
}
