insert into events (id, venue_id, name, starts_at, date, lineup, price_tiers, capacity, address, lat, lng, created_at)
values (
  '00000000-0000-7000-8000-000000000029', '00000000-0000-7000-8000-000000000011', 'Forró do Zé', '2027-03-14 01:00Z', '2027-03-13',
  '{}', '[]', 30, 'Rua Augusta', -23.5575, -46.6604, '2027-03-01 12:00Z'
);
