update venues set district = 'Consolação', crowd = 'high', crowd_updated_at = '2027-03-05 20:30:00.125Z'
where id = '00000000-0000-7000-8000-000000000011';
