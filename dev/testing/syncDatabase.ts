import type postgres from 'postgres';

const bandTables = [
  'public.manifest',
  'public.songs',
  'public.lyrics',
  'public.setlists',
  'public.autoturn',
  'public.audio',
  'private.revision_runs',
];

/** Purges all of one band's tombstones, as the scheduled purge does once they are 30 days old. */
export async function purgeBandTombstones(sql: postgres.Sql, bandId: string): Promise<void> {
  await sql`delete from public.manifest where band_id = ${bandId} and deleted`;
}

/** Copies one band's rows, and returns a function that restores the database to that copy. */
export async function backUpBand(sql: postgres.Sql, bandId: string): Promise<() => Promise<void>> {
  const [band] = await sql`select revision, purge_revision from private.bands where id = ${bandId}`;
  const rowsByTable = new Map<string, postgres.JSONValue>();
  for (const table of bandTables) {
    const rows =
      await sql`select to_jsonb(t) as data from ${sql(table)} t where band_id = ${bandId}`;
    rowsByTable.set(
      table,
      rows.map(({ data }) => data),
    );
  }

  return async () => {
    for (const [table, rows] of rowsByTable) {
      await sql`delete from ${sql(table)} where band_id = ${bandId}`;
      await sql`
        insert into ${sql(table)}
        select * from jsonb_populate_recordset(null::${sql(table)}, ${sql.json(rows)})`;
    }
    await sql`update private.bands set ${sql({ ...band })} where id = ${bandId}`;
  };
}
