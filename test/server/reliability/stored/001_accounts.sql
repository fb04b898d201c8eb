insert into users (id, auth_subject, display_name, full_name, phone, language, terms_accepted_at, created_at) values
  ('00000000-0000-7000-8000-000000000001', 'ana@partiu.test', 'Ana Conceição 🎉', 'Ana d''Ávila Conceição', '11955550101', 'pt-BR', '2027-03-01 12:00Z', '2027-03-01 12:00Z'),
  ('00000000-0000-7000-8000-000000000002', 'ze@partiu.test', 'Zé Ribeiro', null, null, 'en', '2027-03-01 12:00Z', '2027-03-01 12:00Z');

insert into sessions (token_hash, user_id, created_at) values
  (encode(sha256('guest-token'), 'base64'), '00000000-0000-7000-8000-000000000001', '2027-03-01 12:00Z'),
  (encode(sha256('owner-token'), 'base64'), '00000000-0000-7000-8000-000000000002', '2027-03-01 12:00Z');

insert into sign_in_codes (email, language, wrong_tries, created_at)
values ('ana@partiu.test', 'pt-BR', 1, '2027-03-05 20:58Z');

insert into addresses (id, user_id, label, cep, street, number, district, city, state, lat, lng, precision)
values ('00000000-0000-7000-8000-000000000003', '00000000-0000-7000-8000-000000000001', 'Casa', '01310100', 'Avenida Paulista', '900', 'Bela Vista', 'São Paulo', 'SP', -23.5648, -46.6519, 'device');
update users set active_address_id = '00000000-0000-7000-8000-000000000003' where auth_subject = 'ana@partiu.test';

insert into idempotency_keys (user_id, key_hash, request_hash, sealed_answer, created_at)
values ('00000000-0000-7000-8000-000000000001', 'a2V5', 'cmVxdWVzdA==', 'YW5zd2Vy', '2027-03-05 20:00Z');

insert into rate_windows (key, ends_at, spent) values ('d2luZG93', '2027-03-06 00:00Z', 3);
