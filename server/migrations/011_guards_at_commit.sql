-- For a guard that cannot tell which rule now fails. The server runs the write again, and its checks say.
create function start_over() returns text language plpgsql as $$
begin
  raise serialization_failure;
end
$$;

-- Counts in an answer that were known only at its commit, after the rest had been sealed.
alter table idempotency_keys add column late_fields jsonb;
