insert into photos (id, uploader_id, "full", card, thumb, check_use_at, created_at)
values ('00000000-0000-7000-8000-000000000010', '00000000-0000-7000-8000-000000000002', '\x00ff01', '\x00ff02', '\x00ff03', '2027-04-01 12:00Z', '2027-03-01 12:00Z');

insert into venues (
  id, manager_id, name, search_name, category, photo_ids, street, city, state, lat, lng, time_zone,
  hours, closed_dates, slots, slot_capacity, max_party, published, created_at
) values (
  '00000000-0000-7000-8000-000000000011', '00000000-0000-7000-8000-000000000002', 'Bar do Zé', 'bar do ze', 'bar', '{00000000-0000-7000-8000-000000000010}',
  'Rua Augusta', 'São Paulo', 'SP', -23.5575, -46.6604, 'America/Sao_Paulo',
  '{"sat": [{"opens": "18:00", "closes": "02:00"}]}', '{2027-12-25}', '{20:00,00:30}', 1, 6, true, '2027-03-01 12:00Z'
);

insert into staff (venue_id, email, name, created_at)
values ('00000000-0000-7000-8000-000000000011', 'bia@partiu.test', 'Bia', '2027-03-01 12:00Z');

insert into menu_sections (id, venue_id, name, "order")
values ('00000000-0000-7000-8000-000000000012', '00000000-0000-7000-8000-000000000011', 'Petiscos', 0);

insert into menu_items (section_id, name, price_cents, photo_id, "order")
values ('00000000-0000-7000-8000-000000000012', 'Pão de queijo', 1890, '00000000-0000-7000-8000-000000000010', 0);

insert into crowd_reports (venue_id, at, crowd) values ('00000000-0000-7000-8000-000000000011', '2027-03-01 23:00Z', 'high');

insert into notifications (user_id, kind, topic, ref_id, title, body, link, created_at)
values ('00000000-0000-7000-8000-000000000001', 'reservation', 'place_opened', '00000000-0000-7000-8000-000000000011', 'Abriu uma mesa', 'No Bar do Zé.', 'reservations', '2027-03-02 12:00Z');
