-- Fails the transaction with one of the API's codes, so that a guard can be sent together with the commit.
create function refuse(code text) returns boolean language plpgsql as $$
begin
  raise using errcode = 'PT001', message = code;
end
$$;
