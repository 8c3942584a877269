import type { AxiosInstance } from 'axios';

interface Page<Item> {
  results: Item[];
  next_cursor: string | null;
}

export async function fetchAllPages<Item>(http: AxiosInstance, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = (await http.get(path, { params: { cursor } })).data;
    items.push(...page.results);
    cursor = page.next_cursor;
  } while (cursor);
  return items;
}
