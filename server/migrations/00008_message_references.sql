-- +goose Up
-- Each of these cascades ran one query per message of a deleted group. A message row is deleted only
-- with its group, and DeleteGroup removes the dependent rows with one statement per table. They are
-- inserted under the group's lock, so none can follow the deletion.
ALTER TABLE reactions DROP CONSTRAINT reactions_message_id_fkey;
ALTER TABLE view_once_recipients DROP CONSTRAINT view_once_recipients_message_id_fkey;
ALTER TABLE search_documents DROP CONSTRAINT search_documents_message_id_fkey;
