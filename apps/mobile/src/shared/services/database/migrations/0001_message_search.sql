CREATE VIRTUAL TABLE message_search USING fts5(
  search_text,
  content = 'messages',
  content_rowid = 'row_id',
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M* Co'"
);
--> statement-breakpoint
INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
CREATE TRIGGER message_search_insert AFTER INSERT ON messages BEGIN
  INSERT INTO message_search (rowid, search_text) VALUES (new.row_id, new.search_text);
END;
--> statement-breakpoint
CREATE TRIGGER message_search_delete AFTER DELETE ON messages BEGIN
  INSERT INTO message_search (message_search, rowid, search_text) VALUES ('delete', old.row_id, old.search_text);
END;
--> statement-breakpoint
CREATE TRIGGER message_search_update AFTER UPDATE OF search_text ON messages BEGIN
  INSERT INTO message_search (message_search, rowid, search_text) VALUES ('delete', old.row_id, old.search_text);
  INSERT INTO message_search (rowid, search_text) VALUES (new.row_id, new.search_text);
END;
