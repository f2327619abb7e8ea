// The replay command's inputs: JSON lists of entries, or plain picture paths.
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import * as v from 'valibot';

const id = v.union([v.string(), v.number()]);

const listSchema = v.array(
  v.looseObject({ id }, 'each entry must be an object with an id'),
  'it must hold a list of entries',
);

const inputSchema = v.object({
  id,
  image: v.nullish(v.string(), null),
  text: v.nullish(v.string(), null),
  horizontalFovDeg: v.nullish(
    v.pipe(v.number(), v.gtValue(0), v.ltValue(180)),
    null,
  ),
  sequence: v.nullish(id, null),
  timeMs: v.nullish(v.number(), null),
});

export type ReplayInput = v.InferOutput<typeof inputSchema>;

export interface ListedInput {
  id: ReplayInput['id'];
  /** Throws if the entry is malformed. */
  parse(): ReplayInput;
}

function check<Schema extends v.GenericSchema>(schema: Schema, value: unknown) {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(
    [v.getDotPath(issue), issue.message].filter(Boolean).join(': '),
  );
}

async function readList(path: string) {
  try {
    const json = new TextDecoder().decode(await readFile(path));
    return check(listSchema, JSON.parse(json));
  } catch (error) {
    throw new Error(`Can't read ${path}: ${(error as Error).message}`);
  }
}

export async function listInputs(path: string): Promise<ListedInput[]> {
  const isList = path.toLowerCase().endsWith('.json');
  const entries = isList ? await readList(path) : [{ id: path, image: path }];
  const folder = isList ? dirname(path) : '.';
  return entries.map(entry => ({
    id: entry.id,
    parse() {
      const input = check(inputSchema, entry);
      return { ...input, image: input.image && resolve(folder, input.image) };
    },
  }));
}
