import { belongsTo, key, required } from '../../migration';
import type { Migration } from '../../migration';

export const createLiveTables: Migration = async (schema, { text, integer }) => {
  await schema
    .createTable('changes')
    .addColumn('id', integer, key)
    .addColumn('change', text, required)
    .addColumn('createdAt', integer, required)
    .execute();

  await schema
    .createTable('notices')
    .addColumn('id', integer, key)
    .addColumn('showId', text, belongsTo('shows.id'))
    .addColumn('kind', text, required)
    .addColumn('message', text, required)
    .addColumn('presenterId', text)
    .addColumn('firstPresenterId', text)
    .addColumn('createdAt', integer, required)
    .execute();
  await schema.createIndex('noticesByShow').on('notices').columns(['showId']).execute();
  await schema
    .createIndex('noticesByPresenter')
    .on('notices')
    .columns(['presenterId', 'id', 'firstPresenterId', 'showId'])
    .execute();

  await schema
    .createTable('noticeRecipients')
    .addColumn('noticeId', integer, belongsTo('notices.id'))
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('seen', integer, required)
    .addPrimaryKeyConstraint('noticeRecipientsKey', ['noticeId', 'userId'])
    .execute();
  await schema
    .createIndex('noticeRecipientsByUser')
    .on('noticeRecipients')
    .columns(['userId', 'noticeId'])
    .execute();
};
