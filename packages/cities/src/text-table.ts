// A text table is one string with ROW_SEPARATOR before and after every row. Unlike an array
// literal or JSON, it allocates nothing at import, and one row can be read without the others.
export const ROW_SEPARATOR = '\n';
export const FIELD_SEPARATOR = '|';
export const INTEGER_RADIX = 36;

export function parseInteger(field: string | undefined): number {
  return Number.parseInt(field ?? '', INTEGER_RADIX);
}

export function findNextRowOffset(table: string, rowOffset: number): number {
  return table.indexOf(ROW_SEPARATOR, rowOffset) + 1;
}

/** Returns the offset of the row that contains the character at `characterOffset`. */
export function findContainingRowOffset(table: string, characterOffset: number): number {
  return table.lastIndexOf(ROW_SEPARATOR, characterOffset - 1) + 1;
}

/** Lists the rows in which a field other than the first starts with `prefix`. */
export function listRowOffsetsByPrefix(table: string, prefix: string): number[] {
  const pattern = FIELD_SEPARATOR + prefix;
  const rowOffsets: number[] = [];
  let matchOffset = table.indexOf(pattern);
  while (matchOffset !== -1) {
    rowOffsets.push(findContainingRowOffset(table, matchOffset));
    matchOffset = table.indexOf(pattern, findNextRowOffset(table, matchOffset));
  }
  return rowOffsets;
}

/** Returns the fields of the row whose first character is at `rowOffset`. */
export function readRow(table: string, rowOffset: number): string[] {
  return table.slice(rowOffset, table.indexOf(ROW_SEPARATOR, rowOffset)).split(FIELD_SEPARATOR);
}

export function listRowOffsets(table: string): number[] {
  const rowOffsets: number[] = [];
  for (let offset = 1; offset < table.length; offset = findNextRowOffset(table, offset)) {
    rowOffsets.push(offset);
  }
  return rowOffsets;
}
