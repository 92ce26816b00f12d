import { Refusal } from '@errand/contract';

export type ImportFault =
  | 'invalid_option'
  | 'unreadable_file'
  | 'file_too_large'
  | 'missing_columns'
  | 'no_polygons'
  | 'no_matching_feature'
  | 'projected_coordinates'
  | 'swapped_coordinates'
  | 'no_usable_places';

export type ImportOption = 'columns' | 'address' | 'where';

/**
 * @param reason What is wrong and how to put it right, for the operator to read in a terminal or in the console.
 * @param option The one that puts it right. The command line names its flag, and the console marks its field.
 */
export function importRefusal(fault: ImportFault, reason: string, option?: ImportOption): Refusal {
  return new Refusal('command_refused', { fault, reason, ...(option && { option }) });
}

export function unreadable(reason: string): Refusal {
  return importRefusal('unreadable_file', reason);
}

/** Names a few of many things in a reason. */
export function listSome(items: Iterable<string>, most = 12): string {
  const all = [...new Set(items)];
  const shown = all.slice(0, most).map((item) => item.replace(/\p{Cc}/gu, ' ').replace(/(?<=^.{60}).+/su, '…'));
  return all.length > most ? `${shown.join(', ')} and ${all.length - most} more` : shown.join(', ');
}
