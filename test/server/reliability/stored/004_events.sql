insert into events (id, venue_id, name, poster_id, starts_at, date, lineup, price_tiers, capacity, confirmed_count, address, lat, lng, created_at)
values (
  '00000000-0000-7000-8000-000000000020', '00000000-0000-7000-8000-000000000011', 'Samba de Sábado', '00000000-0000-7000-8000-000000000010', '2027-03-07 01:00Z', '2027-03-06',
  '{"Grupo Raiz"}', '[{"label": "Na lista", "priceCents": 2000}]', 50, 1, 'Rua Augusta', -23.5575, -46.6604, '2027-03-01 12:00Z'
);

insert into rsvps (event_id, user_id, full_name, created_at)
values ('00000000-0000-7000-8000-000000000020', '00000000-0000-7000-8000-000000000001', 'Ana d''Ávila Conceição', '2027-03-02 12:00Z');
