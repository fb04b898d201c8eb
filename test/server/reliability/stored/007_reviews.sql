insert into reviews (id, user_id, venue_id, stars, comment, reply, created_at, updated_at)
values ('00000000-0000-7000-8000-000000000040', '00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000011', 4, 'Chope gelado 🍺', 'Volte sempre!', '2027-03-04 12:00Z', '2027-03-04 12:00Z');

insert into blocks (user_id, author_id, created_at)
values ('00000000-0000-7000-8000-000000000002', '00000000-0000-7000-8000-000000000001', '2027-03-04 13:00Z');

insert into reports (user_id, target, target_id, reason, details, created_at)
values ('00000000-0000-7000-8000-000000000002', 'review', '00000000-0000-7000-8000-000000000040', 'spam', 'Foi engano.', '2027-03-04 13:00Z');
