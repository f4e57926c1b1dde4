import { createFreshServices } from '../../../test/node/create-test-services';
import { migrateSchema } from './migrate-schema';

async function openConnection() {
  return (await createFreshServices()).databaseDriver.openConnection();
}

function readSchema(connection) {
  return connection.getFirstAsync(
    'SELECT (SELECT user_version FROM pragma_user_version) AS version, group_concat(name) AS tableNames FROM sqlite_schema',
    [],
  );
}

test('applies only the migrations after the stored version', async () => {
  const connection = await openConnection();
  await migrateSchema(connection, ['CREATE TABLE first (id)']);

  await migrateSchema(connection, ['CREATE TABLE first (id)', 'CREATE TABLE second (id)']);

  expect(await readSchema(connection)).toEqual({ version: 2, tableNames: 'first,second' });
});

test('rolls a failed migration back and keeps the earlier ones', async () => {
  const connection = await openConnection();

  const migration = migrateSchema(connection, ['CREATE TABLE first (id)', 'CREATE TABLE second (id); INVALID SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await readSchema(connection)).toEqual({ version: 1, tableNames: 'first' });
});
