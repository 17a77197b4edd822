export function ExportControl(_props: { clip: import('@/db/schema').Clip }): null {
  return null;
}
