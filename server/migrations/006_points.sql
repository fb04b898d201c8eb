create table check_ins (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  venue_id uuid not null references venues,
  event_id uuid references events,
  at timestamptz(3) not null,
  points_awarded integer not null
);
create index on check_ins (user_id, venue_id, at);
create index on check_ins (venue_id, at);

create table challenges (
  id uuid primary key default new_id(),
  venue_id uuid references venues, -- null for the operator's
  title text not null,
  kind text not null check (kind in ('checkins', 'distinct_venues', 'events')),
  target integer not null check (target > 0),
  reward_points integer not null check (reward_points > 0),
  ends_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on challenges (venue_id);

create table challenge_progress (
  user_id uuid not null references users on delete cascade,
  challenge_id uuid not null references challenges,
  count integer not null,
  completed_at timestamptz(3),
  primary key (user_id, challenge_id)
);

create table rewards (
  id uuid primary key default new_id(),
  venue_id uuid not null references venues,
  title text not null,
  cost_points integer not null check (cost_points > 0),
  stock integer check (stock >= 0), -- what is left
  per_guest_limit integer,
  active boolean not null default true,
  created_at timestamptz(3) not null
);
create index on rewards (venue_id);

create table redemptions (
  id uuid primary key default new_id(),
  user_id uuid references users on delete set null,
  reward_id uuid not null references rewards,
  venue_id uuid not null references venues,
  title text not null,
  cost_points integer not null,
  from_stock boolean not null default false, -- whether it took a unit, which expiry then returns
  code text not null,
  status text not null default 'issued' check (status in ('issued', 'used', 'expired')),
  expires_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  unique (venue_id, code)
);
create index on redemptions (user_id, created_at, id);
create index on redemptions (venue_id) where status = 'issued';
create index on redemptions (expires_at) where status = 'issued';

create table ledger_entries (
  id uuid primary key default new_id(),
  user_id uuid not null references users on delete cascade,
  points integer not null check (points <> 0),
  cause text not null check (cause in ('check_in', 'challenge', 'redemption', 'refund', 'clawback')),
  ref_id uuid not null, -- the check-in, challenge, redemption or clawback
  venue_id uuid references venues,
  title text,
  created_at timestamptz(3) not null,
  unique (user_id, cause, ref_id) -- nothing pays, charges or refunds twice
);
create index on ledger_entries (user_id, created_at, id);
create index on ledger_entries (venue_id);

-- An entry leaves only with its account, by the cascade above.
create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only.';
end
$$;
create trigger append_only before update or delete on ledger_entries
  for each row when (pg_trigger_depth() = 0) execute function refuse_ledger_change();
