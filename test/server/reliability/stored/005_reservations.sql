insert into reservations (user_id, venue_id, date, slot, starts_at, party_size, note, status, cancelled_by, remind_at, created_at, updated_at)
select '00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000011', '2027-03-06', slot, starts_at::timestamptz, 4, 'Perto da janela',
  status, cancelled_by, remind_at::timestamptz, '2027-03-02 12:00Z', '2027-03-02 13:00Z'
from (values
  ('20:00', '2027-03-06 23:00Z', 'approved', null, '2027-03-06 21:00Z'),
  ('00:30', '2027-03-07 03:30Z', 'cancelled', 'guest', null)
) as tables (slot, starts_at, status, cancelled_by, remind_at);

insert into slot_loads (venue_id, date, slot, booked) values ('00000000-0000-7000-8000-000000000011', '2027-03-06', '20:00', 1);

insert into waitlist_entries (user_id, venue_id, date, slot, party_size, starts_at, created_at)
values ('00000000-0000-7000-8000-000000000002', '00000000-0000-7000-8000-000000000011', '2027-03-06', '20:00', 2, '2027-03-06 23:00Z', '2027-03-03 12:00Z');
