import {z} from 'zod';
import {splitTypedList} from '../condition';

const fromQuery =
  (read: (text: string) => unknown) =>
  <Schema extends z.ZodType>(schema: Schema) =>
    z.preprocess((value: z.input<Schema>) => {
      if (typeof value !== 'string') {
        return value;
      }
      return value.trim() === '' ? undefined : read(value);
    }, schema);

/** A query string holds only text. These read it as the schema's type; blank means left out. */
export const queryText = fromQuery(text => text);
export const queryNumber = fromQuery(Number);
export const queryList = fromQuery(splitTypedList);

export const cursorSchema = queryText(z.string().max(8192).nullish());
