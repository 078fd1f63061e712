import { belongsTo, required } from '../../migration';
import type { Migration } from '../../migration';

export const createSocialTables: Migration = async (schema, { text, integer }) => {
  await schema
    .createTable('rsvps')
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('createdAt', integer, required)
    .addPrimaryKeyConstraint('rsvpsKey', ['userId', 'showId'])
    .execute();
  await schema.createIndex('rsvpsByShow').on('rsvps').columns(['showId', 'createdAt', 'userId']).execute();

  await schema
    .createTable('saves')
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('createdAt', integer, required)
    .addPrimaryKeyConstraint('savesKey', ['userId', 'showId'])
    .execute();
  await schema.createIndex('savesByShow').on('saves').columns(['showId']).execute();

  await schema
    .createTable('follows')
    .addColumn('followerId', text, belongsTo('users.id'))
    .addColumn('followeeId', text, belongsTo('users.id'))
    .addColumn('createdAt', integer, required)
    .addPrimaryKeyConstraint('followsKey', ['followerId', 'followeeId'])
    .execute();
  await schema.createIndex('followsByFollowee').on('follows').columns(['followeeId', 'followerId']).execute();
};
