-- One row for each title and each finished message. `id` only grows, so it orders search results.
CREATE TABLE search_entries (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  conversation_sequence INTEGER NOT NULL REFERENCES conversations (sequence) ON DELETE CASCADE,
  -- NULL for a title.
  message_sequence INTEGER UNIQUE REFERENCES messages (sequence) ON DELETE CASCADE,
  is_indexed INTEGER NOT NULL DEFAULT 0
);
--> statement-breakpoint
CREATE INDEX search_entries_by_conversation ON search_entries (conversation_sequence, message_sequence);
--> statement-breakpoint
CREATE INDEX search_entries_unindexed ON search_entries (id) WHERE is_indexed = 0;
--> statement-breakpoint
-- The rowid is search_entries.id. The app tokenizes the text, so `ascii` only splits at its spaces.
CREATE VIRTUAL TABLE search_index USING fts5 (
  scope, terms, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
);
--> statement-breakpoint
-- A view of the index's terms in sorted order. It stores nothing.
CREATE VIRTUAL TABLE search_terms USING fts5vocab (search_index, instance);
--> statement-breakpoint
CREATE TRIGGER search_entry_deleted AFTER DELETE ON search_entries WHEN old.is_indexed
BEGIN
  DELETE FROM search_index WHERE rowid = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER search_conversation_inserted AFTER INSERT ON conversations
BEGIN
  INSERT INTO search_entries (conversation_sequence) VALUES (new.sequence);
END;
--> statement-breakpoint
CREATE TRIGGER search_conversation_renamed AFTER UPDATE OF title ON conversations
WHEN new.title <> old.title
BEGIN
  DELETE FROM search_entries
  WHERE conversation_sequence = new.sequence AND message_sequence IS NULL;
  INSERT INTO search_entries (conversation_sequence) VALUES (new.sequence);
END;
--> statement-breakpoint
CREATE TRIGGER search_message_inserted AFTER INSERT ON messages
WHEN new.state NOT IN ('pending', 'streaming')
BEGIN
  INSERT INTO search_entries (conversation_sequence, message_sequence)
  SELECT sequence, new.sequence FROM conversations WHERE id = new.conversation_id;
END;
--> statement-breakpoint
-- A checkpoint of a running reply fails the WHEN clause and writes nothing here.
CREATE TRIGGER search_message_updated AFTER UPDATE OF text, state ON messages
WHEN new.state NOT IN ('pending', 'streaming')
BEGIN
  DELETE FROM search_entries WHERE message_sequence = new.sequence;
  INSERT INTO search_entries (conversation_sequence, message_sequence)
  SELECT sequence, new.sequence FROM conversations WHERE id = new.conversation_id;
END;
