insert into slot_loads (venue_id, date, slot, closed) values ('00000000-0000-7000-8000-000000000011', '2027-03-13', '20:00', true);
