// The same terms as the index of documents on the device: number, sequence, the recipient's names and lot numbers.
export const DOCUMENT_SEARCH_SQL = `
  CREATE FUNCTION remove_accents(value text) RETURNS text LANGUAGE sql IMMUTABLE
    RETURN translate(value, 'áàäâéèëêíìïîóòöôúùüûñçÁÀÄÂÉÈËÊÍÌÏÎÓÒÖÔÚÙÜÛÑÇ', 'aaaaeeeeiiiioooouuuuncAAAAEEEEIIIIOOOOUUUUNC');

  -- The high COST keeps the planner from calling it on every row instead of using the index.
  CREATE FUNCTION get_document_terms(number text, sequence integer, recipient json, lines json)
    RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT COST 10000
    RETURN to_tsvector('simple', regexp_replace(remove_accents(
      number || ' ' || sequence::text || ' ' || coalesce(recipient ->> 'name', '') || ' '
        || coalesce(recipient ->> 'tradeName', '') || ' '
        || CASE WHEN lines::text ~ '"lotNumber": ?"'
             THEN jsonb_path_query_array(lines::jsonb, '$[*].lotNumber ? (@ != null)')::text ELSE '' END
    ), '[[:punct:]]', ' ', 'g'));

  CREATE INDEX documents_by_terms ON documents
    USING gin (get_document_terms(number, sequence, coalesce(recipient, '{}'), lines));
`;
