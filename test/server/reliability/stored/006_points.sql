insert into challenges (id, venue_id, title, kind, target, reward_points, created_at)
values ('00000000-0000-7000-8000-000000000030', '00000000-0000-7000-8000-000000000011', 'Primeira vez', 'checkins', 1, 20, '2027-03-01 12:00Z');

insert into check_ins (id, user_id, venue_id, at, points_awarded)
values ('00000000-0000-7000-8000-000000000031', '00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000011', '2027-03-03 23:00Z', 10);

insert into challenge_progress (user_id, challenge_id, count, completed_at)
values ('00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000030', 1, '2027-03-03 23:00Z');

insert into rewards (id, venue_id, title, cost_points, stock, per_guest_limit, created_at)
values ('00000000-0000-7000-8000-000000000032', '00000000-0000-7000-8000-000000000011', 'Chope', 25, 4, 1, '2027-03-01 12:00Z');

insert into redemptions (id, user_id, reward_id, venue_id, title, cost_points, from_stock, code, expires_at, created_at)
values (
  '00000000-0000-7000-8000-000000000033', '00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000032', '00000000-0000-7000-8000-000000000011',
  'Chope', 25, true, 'ACE347', '2027-03-11 12:00Z', '2027-03-04 12:00Z'
);

insert into ledger_entries (user_id, venue_id, points, cause, ref_id, title, created_at)
select '00000000-0000-7000-8000-000000000001', '00000000-0000-7000-8000-000000000011', points, cause, ref_id::uuid, title, at::timestamptz
from (values
  (10, 'check_in', '00000000-0000-7000-8000-000000000031', null, '2027-03-03 23:00Z'),
  (20, 'challenge', '00000000-0000-7000-8000-000000000030', 'Primeira vez', '2027-03-03 23:01Z'),
  (-25, 'redemption', '00000000-0000-7000-8000-000000000033', 'Chope', '2027-03-04 12:00Z')
) as entries (points, cause, ref_id, title, at);
update users set points = 5 where auth_subject = 'ana@partiu.test';
