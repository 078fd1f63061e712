import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createAccountTables: Migration = async (schema, { text, integer }) => {
  await schema
    .createTable('users')
    .addColumn('id', text, key)
    .addColumn('email', text, (column) => column.notNull().unique())
    .addColumn('passwordHash', text)
    .addColumn('googleId', text, (column) => column.unique())
    .addColumn('displayName', text, required)
    .addColumn('accountType', text, required)
    .addColumn('bio', text, required)
    .addColumn('avatarUrl', text)
    .addColumn('homeCity', text, required)
    .addColumn('instagramHandle', text)
    .addColumn('spotifyUrl', text)
    .addColumn('isModerator', integer, required)
    .addColumn('hidden', integer, required)
    .addColumn('pushToken', text)
    .addColumn('reminderLeadMinutes', integer, required)
    .addColumn('theme', text, required)
    .addColumn('placeId', text)
    .addColumn('place', text)
    .addColumn('addressIsPublic', integer, required)
    .addColumn('usualStartTime', text)
    .addColumn('ageLimit', integer)
    .addColumn('website', text)
    .addColumn('accessNote', text, required)
    .addColumn('createdAt', integer, required)
    .execute();

  await schema
    .createTable('userWords')
    .addColumn('word', text, required)
    .addColumn('userId', text, belongsTo('users.id'))
    .addPrimaryKeyConstraint('userWordsKey', ['word', 'userId'])
    .execute();
  await schema.createIndex('userWordsByUser').on('userWords').columns(['userId', 'word']).execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', text, key)
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('createdAt', integer, required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').columns(['userId']).execute();
};
