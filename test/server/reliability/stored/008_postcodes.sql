insert into municipalities (code, name, name_key, state, lat, lng)
values (3550308, 'São Paulo', 'sao paulo', 'SP', -23.55, -46.63);

insert into postcode_ranges (cep_from, cep_to, municipality) values (1000000, 5999999, 3550308);

insert into postcodes (cep, municipality, authority, street, district, street_key)
values (1999001, 3550308, 1, 'Rua Inventada', 'Vila Exemplo', 'inventada');

insert into postcode_points (cep, municipality, lat, lng, authority, district_key)
values (1999001, 3550308, -23.56, -46.65, 1, 'vila exemplo');
