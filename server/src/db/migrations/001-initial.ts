export const initial = /* sql */ `
create table accounts (
  id uuid primary key default gen_random_uuid(),
  pro_source text not null default 'none'
    check (pro_source in ('monthly', 'yearly', 'lifetime', 'none')),
  tier text not null
    generated always as (case pro_source when 'none' then 'free' else 'pro' end) stored,
  pro_expires_at timestamptz,
  lapse jsonb,
  notifications jsonb not null
    default '{"enabled": true, "quietHours": null, "timeZone": "Asia/Tokyo"}',
  created_at timestamptz not null
);

-- A push token belongs to a session, so it goes when the phone signs out.
create table sessions (
  token_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  kind text not null check (kind in ('phone', 'console')),
  push_token text,
  expires_at timestamptz,
  exclude using hash (push_token with =)
);
create index on sessions (account_id);

create table provider_links (
  provider text not null,
  subject text not null,
  account_id uuid not null references accounts on delete cascade,
  primary key (provider, subject),
  unique (account_id, provider)
);

create table spent_identity_tokens (
  token_hash text primary key,
  expires_at timestamptz not null
);

create table merge_tickets (
  ticket_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  other_account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);

create table console_codes (
  account_id uuid primary key references accounts on delete cascade,
  code_hash text not null unique,
  expires_at timestamptz not null
);

-- A store purchase, or an operator's grant, which has no receipt. One with an expiry counts
-- for as long as check_at, the time to ask the store about its renewal, is set.
create table purchases (
  id text primary key,
  account_id uuid not null references accounts on delete cascade,
  plan text not null check (plan in ('monthly', 'yearly', 'lifetime')),
  receipt text,
  expires_at timestamptz,
  check_at timestamptz
);
create index on purchases (account_id);
create index on purchases (check_at) where check_at is not null;

create table support_requests (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  reply_to text not null,
  message text not null,
  priority boolean not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on support_requests (account_id);

create table conditions (
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  position bigint generated always as identity unique,
  keyword text not null,
  exclude_words text[] not null,
  price_min integer,
  price_max integer,
  conditions text[] not null,
  category text,
  marketplaces text[] not null,
  auction_end_alert boolean not null,
  auction_max_price integer,
  active boolean not null,
  version integer not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  new_since timestamptz not null,  -- only what is listed from then on is new to it
  earlier_criteria jsonb not null, -- what it asked for before each recent edit
  price_scope text not null,       -- its row in price_stats
  changed_in xid8 not null default pg_current_xact_id()
);
create index on conditions (account_id, active);
create index on conditions (changed_in);

create table deleted_conditions (
  id uuid not null,
  changed_in xid8 not null default pg_current_xact_id(),
  expires_at timestamptz
);
create index on deleted_conditions (changed_in);

-- Workers follow changes by transaction id. Triggers keep it, so that no writer can forget.
create function stamp_condition() returns trigger language plpgsql as $$
begin
  new.changed_in := pg_current_xact_id();
  return new;
end $$;
create trigger stamp before update on conditions
  for each row execute function stamp_condition();

create function record_deleted_conditions() returns trigger language plpgsql as $$
begin
  insert into deleted_conditions (id) select id from deleted;
  return null;
end $$;
create trigger record_deleted after delete on conditions referencing old table as deleted
  for each statement execute function record_deleted_conditions();

create table items (
  id text collate "C" primary key,
  marketplace text not null,
  title text not null,
  price_jpy integer,
  item_condition text,
  category text,
  image_url text,
  image_urls text[] not null,
  page_url text not null,
  format text not null,
  ends_at timestamptz,
  bid_count integer,
  status text not null,
  listed_at timestamptz,
  seen_at timestamptz not null,
  updated_at timestamptz not null,
  page_read_at timestamptz,        -- when its own page was last read
  seen_arriving boolean not null,  -- seen_at may stand in for a missing listed_at
  keep_forever boolean not null default false
);
create index on items (updated_at);

-- Items whose own page is to be read: for a missing value, or as an auction nears its end.
create table item_checks (
  item_id text collate "C" primary key references items on delete cascade,
  marketplace text not null,
  due_at timestamptz not null,
  purpose text not null,
  failures integer not null default 0
);
create index on item_checks (marketplace, purpose, due_at);

-- A marketplace's newest listings: all of them, under an empty key, or those of one keyword.
create table feeds (
  id bigint generated always as identity primary key,
  marketplace text not null,
  keyword_key text collate "C" not null,
  position jsonb,
  revision bigint not null default 0,
  read_at timestamptz not null,
  unique (marketplace, keyword_key)
);

-- What each feed has shown. A row that a search or another feed has seen is not known to this one.
create table sightings (
  feed_id bigint not null references feeds on delete cascade,
  item_id text collate "C" not null,
  mark text not null,         -- price and bump time
  detail_mark text not null,  -- the rest that can change
  known_since bigint,         -- the stamp of the read that first saw this mark
  seen_at timestamptz not null,
  primary key (feed_id, item_id)
);
create index on sightings (feed_id, seen_at);

-- One feed row and one push for an account, an item and a kind. This is the outbox.
create table alerts (
  item_id text collate "C" not null references items,
  kind text collate "C" not null check (kind in ('new_listing', 'auction_ending')),
  account_id uuid not null references accounts on delete cascade,
  id uuid not null default gen_random_uuid(),
  position bigint generated always as identity,
  found_at timestamptz not null,
  scheduled_for timestamptz not null,  -- when the account may see it
  due_at timestamptz,                  -- when to try its push next
  priced_at timestamptz not null,      -- when an auction's price was last confirmed
  attempts integer not null default 0,
  summary_id uuid,                     -- the one push that stands for it and others
  settled boolean not null default false,
  notified_at timestamptz,
  primary key (item_id, kind, account_id)
);
create index on alerts (account_id, scheduled_for, position);
create index on alerts (due_at) where due_at is not null;
create index on alerts (account_id) where not settled;
create index on alerts (found_at);

-- The conditions behind each alert. A match outlives its condition, hidden, so that undoing a
-- delete brings the history back.
create table matches (
  item_id text collate "C" not null,
  kind text collate "C" not null,
  account_id uuid not null,
  condition_id uuid not null,
  position bigint generated always as identity,
  scheduled_for timestamptz not null,
  primary key (item_id, kind, account_id, condition_id),
  foreign key (item_id, kind, account_id) references alerts on delete cascade on update cascade
);
create index on matches (condition_id, scheduled_for, position);

-- The time of a condition's latest pruned match, so that its lastMatchAt survives pruning.
create table pruned_matches (
  condition_id uuid primary key references conditions on delete cascade,
  scheduled_for timestamptz not null
);

-- The outbox for pushes about no item. One without a notice is a silent push.
create table notices (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  notice jsonb,
  due_at timestamptz not null,
  expires_at timestamptz not null,
  attempts integer not null default 0
);
create index on notices (due_at);
create index on notices (account_id);

create table marketplace_health (
  marketplace text primary key,
  delay_reason text,
  checked_at timestamptz,
  gap_at timestamptz,
  heartbeat_at timestamptz not null
);

create table sales (
  keyword_key text collate "C" not null,
  item_id text collate "C" not null,
  item jsonb not null,
  sold_at timestamptz not null,
  primary key (keyword_key, item_id)
);
create index on sales (sold_at);

create table price_stats (
  scope text primary key,
  prices jsonb not null,
  going_price integer,
  computed_at timestamptz not null,
  expires_at timestamptz not null
);

-- The rest is short-lived and often written, and may be lost in a crash.
create unlogged table request_budgets (
  marketplace text primary key,
  next_slot_at double precision not null default 0,
  paused_until double precision not null default 0,
  polls_in_a_row integer not null default 0,
  poll_waits_until double precision not null default 0,
  lookup_waits_until double precision not null default 0
);

create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create unlogged table search_pages (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  state json not null,
  expires_at timestamptz not null
);
`;
