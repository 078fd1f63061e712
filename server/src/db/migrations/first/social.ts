import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createSocialTables: Migration = async (schema, { text, integer }) => {
  for (const marks of ['rsvps', 'saves']) {
    await schema
      .createTable(marks)
      .addColumn('showId', text, belongsTo('shows.id'))
      .addColumn('userId', text, belongsTo('users.id'))
      .addColumn('startsAt', integer, required)
      .addColumn('createdAt', integer, required)
      .addPrimaryKeyConstraint(`${marks}Key`, ['userId', 'showId'])
      .execute();
    await schema.createIndex(`${marks}ByShow`).on(marks).columns(['showId', 'createdAt', 'userId']).execute();
    await schema.createIndex(`${marks}ByUser`).on(marks).columns(['userId', 'startsAt', 'showId']).execute();
  }

  await schema
    .createTable('follows')
    .addColumn('followerId', text, belongsTo('users.id'))
    .addColumn('followeeId', text, belongsTo('users.id'))
    .addColumn('afterChangeId', integer, required)
    .addColumn('createdAt', integer, required)
    .addPrimaryKeyConstraint('followsKey', ['followerId', 'followeeId'])
    .execute();
  await schema.createIndex('followsByFollowee').on('follows').columns(['followeeId', 'followerId']).execute();

  await schema
    .createTable('reports')
    .addColumn('id', text, key)
    .addColumn('caseId', text, required)
    .addColumn('reporterId', text, required)
    .addColumn('targetType', text, required)
    .addColumn('targetId', text, required)
    .addColumn('reason', text, required)
    .addColumn('note', text, required)
    .addColumn('status', text, required)
    .addColumn('createdAt', integer, required)
    .addUniqueConstraint('reportsOnce', ['reporterId', 'targetId'])
    .execute();
  await schema.createIndex('reportsByTarget').on('reports').columns(['targetId', 'status']).execute();
  await schema.createIndex('reportsInQueue').on('reports').columns(['status', 'caseId', 'id']).execute();
};
