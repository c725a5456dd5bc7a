-- Data only, for a database at migration 0001.

SET client_encoding = 'UTF8';

INSERT INTO public.users (id, email, created_at, locale, region, units, timezone, revision, ai_consent_version, ai_consent_changed_at, coach_notifications, report_notifications, tier, tier_expires_at, trial_active, previous_tier, previous_tier_ended_at) VALUES
	('973373b7-75c2-405d-b4f0-979052854a3d', 'yui@example.com', '2026-12-31 22:00:00+00', 'ja', 'JP', 'metric', 'Asia/Tokyo', 0, NULL, NULL, true, true, 'basic', NULL, false, 'basic', NULL),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'mina@example.com', '2026-12-31 22:00:00+00', 'en', 'KR', 'metric', 'Asia/Seoul', 125, 1, '2026-12-31 22:00:00+00', true, true, 'promax', '2027-02-01 00:00:00+00', false, 'basic', '2026-12-31 22:00:00+00'),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'diego@example.com', '2026-12-31 22:00:00+00', 'es', 'US', 'imperial', 'America/Los_Angeles', 12, NULL, '2027-01-10 00:05:00+00', true, true, 'pro', '2027-01-07 22:00:00+00', true, 'basic', '2026-12-31 22:00:00+00');

INSERT INTO public.ai_reservations (user_id, id, client_id, expires_at) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '5f718bcf-b8a9-44e7-a45c-c5f943a9501f', '803f0a81-3a03-440a-ba3f-b6d08b652594', '2027-01-10 11:58:00+00');

INSERT INTO public.ai_usage (user_id, date, count) VALUES
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '2027-01-02', 1),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-07', 2),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-08', 4),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-09', 6),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-10', 1);

INSERT INTO public.apple_identities (subject, user_id, refresh_token) VALUES
	('mina@example.com', '172295ce-9fd7-4a25-9593-15f6b459910b', 'refresh-mina');

INSERT INTO public.coach_jobs (user_id, date, kind, state, due_at, lease_expires_at, attempt_count, topic, notified_session_ids) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-10', 'morning_message', 'finished', '2027-01-10 00:10:00+00', '2027-01-10 00:09:00+00', 1, NULL, '[]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-07', 'morning_message', 'finished', '2027-01-07 00:10:00+00', '2027-01-07 00:09:00+00', 1, 'recap_due', '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-06', 'report', 'finished', '2027-01-07 00:10:00+00', '2027-01-07 00:09:00+00', 1, NULL, '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-10', 'evening_message', 'write_pending', '2027-01-10 12:05:00+00', NULL, 0, NULL, '[]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-07', 'evening_message', 'finished', '2027-01-07 10:10:00+00', '2027-01-07 10:09:00+00', 1, NULL, '[]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-10', 'report', 'write_pending', '2027-01-10 12:05:00+00', NULL, 0, NULL, '[]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-07', 'report', 'finished', '2027-01-07 12:10:00+00', '2027-01-07 12:09:00+00', 1, NULL, '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-08', 'morning_message', 'finished', '2027-01-08 00:10:00+00', '2027-01-08 00:09:00+00', 1, 'streak_milestone', '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-08', 'evening_message', 'finished', '2027-01-08 10:10:00+00', '2027-01-08 10:09:00+00', 1, 'goal_unmet', '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-08', 'report', 'finished', '2027-01-08 12:10:00+00', '2027-01-08 12:09:00+00', 1, NULL, '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-09', 'morning_message', 'finished', '2027-01-09 00:10:00+00', '2027-01-09 00:09:00+00', 1, 'memory_follow_up', '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-09', 'evening_message', 'finished', '2027-01-09 10:10:00+00', '2027-01-09 10:09:00+00', 1, NULL, '[]'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-09', 'report', 'finished', '2027-01-09 12:10:00+00', '2027-01-09 12:09:00+00', 1, NULL, '["3377d6a2-9097-4ba0-8cb0-ed7c70337770"]');

INSERT INTO public.cycle_entries (user_id, id, date, flow, note, is_cycle_excluded, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'f11a046a-03b9-595b-befe-070aa6c6a8a2', '2026-10-14', 'medium', NULL, true, '2026-12-31 22:00:00+00', NULL, 7),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '884cf716-483b-5378-bfdf-565949edb39b', '2026-11-11', 'heavy', 'Cramps; took the day off', false, '2026-12-31 22:00:00.001+00', NULL, 8),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'e27fdaa4-b59f-5035-b551-33b80ad4c065', '2026-11-12', 'light', NULL, false, '2026-12-31 22:00:00.002+00', NULL, 9),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '9e789df5-86d3-55bb-920f-bcf543327002', '2026-12-10', 'medium', '두통이 있었음', false, '2026-12-31 22:00:00.003+00', NULL, 10),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '0bbb320e-637a-5a86-9b1d-066753aa0ff4', '2026-12-11', 'spotting', NULL, false, '2026-12-31 22:00:00.004+00', NULL, 11),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '560f22ed-ff13-568b-8b39-3d65f880cdfd', '2026-12-20', 'spotting', NULL, false, '2026-12-31 22:01:00+00', '2026-12-31 22:01:00+00', 13),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'f9aadb19-ab71-5b72-ab43-4eb4d51db065', '2027-01-07', 'medium', NULL, false, '2027-01-07 06:02:00+00', NULL, 49);

INSERT INTO public.cycle_pauses (user_id, start_date, end_date) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-02', '2027-01-05');

INSERT INTO public.dated_targets (user_id, effective_date, calorie_target, water_target_glasses, glass_ml) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-01', 1540, 8, 250),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '2026-12-31', 1750, 8, 250),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2027-01-05', 1750, 8, 300);

INSERT INTO public.user_sessions (user_id, id, expires_at) VALUES
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'c77f66aa-d193-4de9-8710-cf9fdbaba75f', '2027-03-31 22:00:00+00'),
	('973373b7-75c2-405d-b4f0-979052854a3d', '34e3ba51-643d-4274-8737-94665d463fcc', '2027-03-31 22:00:00+00'),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3377d6a2-9097-4ba0-8cb0-ed7c70337770', '2027-04-10 12:00:00+00');

INSERT INTO public.devices (token, user_id, session_id, platform) VALUES
	('android-push-token', '5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'c77f66aa-d193-4de9-8710-cf9fdbaba75f', 'android'),
	('fake-push-token', '172295ce-9fd7-4a25-9593-15f6b459910b', '3377d6a2-9097-4ba0-8cb0-ed7c70337770', 'ios');

INSERT INTO public.fast_sessions (user_id, id, plan, start_at, end_at, state, timezone, local_date, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '86a2f712-99f0-4bfd-b700-6effe39c1689', '16:8', '2027-01-02 11:00:00+00', '2027-01-03 03:20:00+00', 'completed', 'Asia/Seoul', '2027-01-03', '2027-01-03 06:00:00.003+00', NULL, 32),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'ffcad119-e245-4807-a538-0c285d057803', '18:6', '2027-01-05 12:00:00+00', '2027-01-05 23:00:00+00', 'broken', 'Asia/Seoul', '2027-01-06', '2027-01-06 06:00:00.001+00', NULL, 42),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'afd33876-d37b-4224-a8be-96fa9cd250ac', '16:8', '2027-01-10 11:02:00+00', NULL, 'active', 'Asia/Seoul', NULL, '2027-01-10 11:02:00+00', NULL, 114);

INSERT INTO public.food_corrections (user_id, name_key, meal_id, corrected_at) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'proteinbar', '104bb101-047c-46f1-86ef-a704df588b23', '2027-01-08 06:06:00+00');

INSERT INTO public.goal_check_ins (user_id, id, goal_id, date, met, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '1451bbac-fdfc-526b-b0a0-af0d0eb5911c', 'db871da0-8122-4888-bd9d-abf40f62b675', '2027-01-02', true, '2027-01-02 06:00:00.001+00', NULL, 25),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '95b69174-0684-59d9-a44e-49184358036e', 'db871da0-8122-4888-bd9d-abf40f62b675', '2027-01-03', false, '2027-01-03 06:00:00.001+00', NULL, 30),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '9ff8fd46-3b9a-5912-9f65-8fe66f879a99', 'f0bc3cd5-553a-4146-8fb9-cf2ceed4c6cc', '2027-01-09', true, '2027-01-09 06:00:00.001+00', NULL, 86);

INSERT INTO public.goals (user_id, id, set_id, title, metric, target, start_date, state, met_days, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4750065b-5dd5-4ffb-8263-ac2a6d3a712f', '7f308fb7-ed38-48f3-8ce5-405fc0591e9a', 'Drink 6 glasses of water', 'water_glasses', 6, '2027-01-01', 'closed', '[2, 3, 6, 7]', '2027-01-07 22:35:00+00', NULL, 61),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'db871da0-8122-4888-bd9d-abf40f62b675', '7f308fb7-ed38-48f3-8ce5-405fc0591e9a', 'Read before bed', 'manual', 0, '2027-01-01', 'closed', '[2]', '2027-01-07 22:35:00+00', NULL, 62),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4ff362b8-c5ae-4cd9-830e-2bffa33a96b3', '31bb428a-f03d-4a6a-8708-6378d2ec94af', 'Drink 7 glasses of water', 'water_glasses', 7, '2027-01-08', 'active', '[]', '2027-01-07 22:35:00.001+00', NULL, 63),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3d2544f0-919d-436f-b8fc-c12484fb35d3', '31bb428a-f03d-4a6a-8708-6378d2ec94af', 'Walk 8,000 steps', 'step_count', 8000, '2027-01-08', 'active', '[]', '2027-01-07 22:35:00.002+00', NULL, 64),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'f0bc3cd5-553a-4146-8fb9-cf2ceed4c6cc', '31bb428a-f03d-4a6a-8708-6378d2ec94af', 'Read before bed', 'manual', 0, '2027-01-08', 'active', '[]', '2027-01-07 22:35:00.003+00', NULL, 65);

INSERT INTO public.health_days (user_id, id, date, steps, sleep_min, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '7fb62bce-547d-562f-960e-7ed51eada112', '2027-01-02', 5931, NULL, '2027-01-10 12:00:00.5+00', NULL, 117),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4cabdd79-b7e7-5419-b9c6-bd3b07eec508', '2027-01-03', 6662, NULL, '2027-01-10 12:00:00.5+00', NULL, 118),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3023f50d-3bf8-5f31-9d33-83e8d76b558d', '2027-01-04', 7393, NULL, '2027-01-10 12:00:00.5+00', NULL, 119),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'b6107cdb-7de4-545d-9ef0-f18dccf4bd11', '2027-01-05', 8124, NULL, '2027-01-10 12:00:00.5+00', NULL, 120),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '0ae30fbb-760c-5da7-a41f-4609b793c01c', '2027-01-06', 8855, NULL, '2027-01-10 12:00:00.5+00', NULL, 121),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '13acd458-2b9b-5852-a590-6b296b59bfaa', '2027-01-07', 7666, 440, '2027-01-10 12:00:00.5+00', NULL, 122),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '1bf8ff1c-4cf0-5888-92de-89a8dc9b963e', '2027-01-08', 7877, 440, '2027-01-10 12:00:00.5+00', NULL, 123),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '53b653fc-e986-594c-93d8-78343accd926', '2027-01-09', 8088, 440, '2027-01-10 12:00:00.5+00', NULL, 124),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '79c2909a-d0ac-5370-8f94-9e0f80bd3463', '2027-01-10', 8299, 440, '2027-01-10 12:00:00.5+00', NULL, 125);

INSERT INTO public.meal_entries (user_id, id, eaten_at, meal_type, description, kcal, protein_g, carbs_g, fat_g, sugar_g, fiber_g, items, photo_id, timezone, local_date, source, is_draft, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4d59a2bc-58de-446c-9ee9-0c2d43f3d3cf', '2026-10-02 03:30:00+00', 'lunch', 'Noodle soup', 480, 0, 0, 0, 0, 0, '[]', NULL, 'Asia/Seoul', '2026-10-02', 'form', false, '2026-12-31 22:01:00.002+00', NULL, 15),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '51638e2d-6c21-4ed5-8cca-9680528d9c68', '2027-01-03 06:02:00+00', 'snack', 'Tacos de la casa', 430, 10, 20, 8, 4, 0, '[{"kcal": 430.0, "name": "Tacos de la casa", "fat_g": 8.0, "grams": 220.0, "carbs_g": 20.0, "fiber_g": 0.0, "food_id": null, "portion": null, "sugar_g": 4.0, "protein_g": 10.0, "nutrition_source": "estimate"}]', NULL, 'America/Los_Angeles', '2027-01-02', 'chat', false, '2027-01-03 06:02:00+00', NULL, 6),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'bc0b8505-8147-45ac-9c57-78f6243e8538', '2027-01-06 06:00:00+00', 'lunch', 'Mum''s "special" stew, 김치찌개 🍲', 640, 31.5, 0, 0, 0, 0, '[]', NULL, 'Asia/Seoul', '2027-01-06', 'form', false, '2027-01-06 06:00:00.002+00', NULL, 43),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '10aa270a-ac7d-4eb1-9a7b-df6a6195316f', '2027-01-08 06:02:00+00', 'snack', 'White rice, Kimchi, Fried egg', 371, 12.46, 60.74, 7.67, 0.82, 1.64, '[{"kcal": 273.0, "name": "White rice", "fat_g": 0.59, "grams": 210.0, "carbs_g": 59.16, "fiber_g": 0.84, "food_id": "white_rice", "portion": null, "sugar_g": 0.11, "protein_g": 5.65, "nutrition_source": "catalog"}, {"kcal": 7.5, "name": "Kimchi", "fat_g": 0.25, "grams": 50.0, "carbs_g": 1.2, "fiber_g": 0.8, "food_id": "kimchi", "portion": {"grams": 50.0, "label": "1 serving"}, "sugar_g": 0.53, "protein_g": 0.55, "nutrition_source": "catalog"}, {"kcal": 90.16, "name": "Fried egg", "fat_g": 6.83, "grams": 46.0, "carbs_g": 0.38, "fiber_g": 0.0, "food_id": "fried_egg", "portion": {"grams": 46.0, "label": "1 piece"}, "sugar_g": 0.18, "protein_g": 6.26, "nutrition_source": "catalog"}]', NULL, 'Asia/Seoul', '2027-01-08', 'chat', false, '2027-01-08 06:02:00+00', NULL, 69),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '104bb101-047c-46f1-86ef-a704df588b23', '2027-01-08 06:04:00+00', 'snack', 'Protein bar', 250, 18.4, 23.3, 9.2, 9.2, 4.43, '[{"kcal": 250.0, "name": "Protein bar", "fat_g": 9.2, "grams": 60.0, "carbs_g": 23.3, "fiber_g": 4.43, "food_id": "protein_bar", "portion": null, "sugar_g": 9.2, "protein_g": 18.4, "nutrition_source": "stated"}]', NULL, 'Asia/Seoul', '2027-01-08', 'chat', false, '2027-01-08 06:06:00+00', NULL, 76),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '8b5deeff-38ac-40cd-8326-c04100a6f8c4', '2027-01-08 06:06:00+00', 'snack', 'Brunch', 700, 22, 0, 0, 0, 0, '[{"kcal": 350.0, "name": "Pancakes", "fat_g": 0, "grams": 154.0, "carbs_g": 0, "fiber_g": 0, "food_id": null, "portion": {"grams": 77.0, "label": "1 pancake"}, "sugar_g": 0, "protein_g": 9.9, "nutrition_source": "estimate"}, {"kcal": 190.0, "name": "Latte", "fat_g": 0, "grams": null, "carbs_g": 0, "fiber_g": 0, "food_id": null, "portion": null, "sugar_g": 0, "protein_g": 0, "nutrition_source": "estimate"}]', NULL, 'Asia/Seoul', '2027-01-08', 'form', false, '2027-01-08 06:06:00+00', NULL, 79),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '1ff0512b-bf48-4900-9b43-af054438a2f6', '2027-01-09 06:02:00+00', 'snack', 'Tomato pasta', 510, 10, 20, 8, 4, 0, '[{"kcal": 510.0, "name": "Tomato pasta", "fat_g": 8.0, "grams": 320.0, "carbs_g": 20.0, "fiber_g": 0.0, "food_id": null, "portion": null, "sugar_g": 4.0, "protein_g": 10.0, "nutrition_source": "estimate"}]', 'cfe04018-43eb-48da-b0cf-ad40df208423', 'Asia/Seoul', '2027-01-09', 'photo', false, '2027-01-09 06:02:00+00', NULL, 87),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2224078d-54d1-4dc1-ab49-6a2ccce38d72', '2027-01-09 06:04:00+00', 'snack', 'Crackers', 125, 2.84, 22.21, 2.59, 0.39, 0.84, '[{"kcal": 125.4, "name": "Crackers", "fat_g": 2.59, "grams": 30.0, "carbs_g": 22.21, "fiber_g": 0.84, "food_id": "crackers", "portion": {"grams": 15.0, "label": "1 serving"}, "sugar_g": 0.39, "protein_g": 2.84, "nutrition_source": "catalog"}]', NULL, 'Asia/Seoul', '2027-01-09', 'chat', true, '2027-01-09 06:04:00+00', NULL, 90),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2b1bda26-21d3-45f2-aaa4-fd1fbb52f963', '2027-01-09 06:13:00+00', 'snack', 'Duplicate snack', 320, 0, 0, 0, 0, 0, '[]', NULL, 'Asia/Seoul', '2027-01-09', 'form', false, '2027-01-09 06:14:00+00', '2027-01-09 06:14:00+00', 105),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '814d1120-b2be-41c8-81dd-5d1737decd85', '2027-01-10 00:05:00+00', 'breakfast', 'Oatmeal with banana', 320, 9, 58, 6, 14.2, 7, '[]', NULL, 'Asia/Seoul', '2027-01-10', 'form', false, '2027-01-10 00:05:00.001+00', NULL, 112);

INSERT INTO public.memories (user_id, id, fact, created_at, source_message_id, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'f9901ed2-7691-444a-895f-e3eeaecccb7d', 'Is allergic to peanuts', '2027-01-07 06:04:00+00', '7ea7aa08-5033-48b8-b760-25d41b1c1404', '2027-01-07 06:04:00+00', NULL, 52),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '6a3f986f-64ab-4211-8fb0-ccdc947b9e09', '', '2027-01-07 06:04:00+00', '7ea7aa08-5033-48b8-b760-25d41b1c1404', '2027-01-07 06:05:00+00', '2027-01-07 06:05:00+00', 56);

INSERT INTO public.message_flags (user_id, message_id, created_at) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '351fc728-486d-52c7-b52d-8ad90082ef09', '2027-01-09 06:11:00+00');

INSERT INTO public.messages (user_id, id, role, text, photo_id, created_at, cards, suggestions, actions, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '172295ce-9fd7-4a25-9593-15f6b459910b', 'assistant', 'Hi, I''m Haru. It''s good to meet you!
You''d like to drink more water, track your cycle, and look at when you eat. We''ll take it one day at a time.
Your daily target is 1,540 kcal. Just tell me what you eat, drink or do.', NULL, '2026-12-31 22:00:00+00', '[]', '[]', '[]', '2026-12-31 22:00:00+00', NULL, 2),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'assistant', 'Hola, soy Haru. ¡Qué gusto conocerte!
Tu objetivo diario es de 1.750 kcal. Cuéntame qué comes, bebes o haces.', NULL, '2026-12-31 22:00:00+00', '[]', '[]', '[]', '2026-12-31 22:00:00+00', NULL, 2),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'd8ec2e5e-0fbf-4a47-85f8-81be1254cd15', 'user', 'Comí dos tacos y caminé 2 millas', NULL, '2027-01-03 06:02:00+00', '[]', '[]', '[]', '2027-01-03 06:02:00+00', NULL, 8),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '23b9ba84-ea99-5819-8273-117576fc96f2', 'assistant', '¡Buen paseo!', NULL, '2027-01-03 06:02:00.001+00', '[{"error": null, "outcome": "created", "record_id": "51638e2d-6c21-4ed5-8cca-9680528d9c68", "collection": "meals", "confidence": 0.9, "previous_values": null}, {"error": null, "outcome": "created", "record_id": "ab456541-9b89-438f-bd49-483187ccca32", "collection": "workouts", "confidence": 0.9, "previous_values": null}]', '[]', '[]', '2027-01-03 06:02:00+00', NULL, 9),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'e787e0f5-d13d-4f13-830c-a04b84d08e3a', 'coach_proactive', 'You''ve reached the end of your 7 days. Shall we look back at them together?', NULL, '2027-01-07 00:05:00+00', '[]', '[]', '["open_goals"]', '2027-01-07 00:05:00+00', NULL, 46),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'b9370d93-008e-48ca-805a-2eebad3014ab', 'user', 'My period started', NULL, '2027-01-07 06:02:00+00', '[]', '[]', '[]', '2027-01-07 06:02:00+00', NULL, 50),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2681773b-cabc-509a-a0b2-3971dba03f60', 'assistant', 'Noted. Take it easy today.', NULL, '2027-01-07 06:02:00.001+00', '[{"error": null, "outcome": "created", "record_id": "f9aadb19-ab71-5b72-ab43-4eb4d51db065", "collection": "cycleDays", "confidence": null, "previous_values": null}]', '[]', '[]', '2027-01-07 06:02:00+00', NULL, 51),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '7ea7aa08-5033-48b8-b760-25d41b1c1404', 'user', 'I''m allergic to peanuts and I work nights', NULL, '2027-01-07 06:04:00+00', '[]', '[]', '[]', '2027-01-07 06:04:00+00', NULL, 54),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3411aa0a-97a1-50f5-9824-982502c1b174', 'assistant', 'I''ll remember both.', NULL, '2027-01-07 06:04:00.001+00', '[]', '[]', '[]', '2027-01-07 06:04:00+00', NULL, 55),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '5a0ddd61-8312-5979-a103-ec923564f6b0', 'user', 'Let''s recap my 7 days.', NULL, '2027-01-07 22:35:00+00', '[]', '[]', '[]', '2027-01-07 22:35:00+00', NULL, 59),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '839480dd-0e07-5892-ab80-74f8428cf456', 'assistant', '• Drink 6 glasses of water: 4 of 7 days
• Read before bed: 1 of 7 days

A steady first week. Water is becoming a habit.', NULL, '2027-01-07 22:35:00.001+00', '[]', '[]', '["pick_next_goals"]', '2027-01-07 22:35:00+00', NULL, 60),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '51696ba8-1d3f-4e1f-91a9-8a6e9eaa67bf', 'coach_proactive', 'You''ve logged 3 days in a row. That kind of steadiness adds up.', NULL, '2027-01-08 00:05:00+00', '[]', '[]', '[]', '2027-01-08 00:05:00+00', NULL, 67),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '59b43d4c-ebdf-4a0b-8381-bf20a3780552', 'user', 'Rice, kimchi and a fried egg, then a 5 km run', NULL, '2027-01-08 06:02:00+00', '[]', '[]', '[]', '2027-01-08 06:02:00+00', NULL, 71),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '281f3b6c-6a85-594b-81d6-f658e57d43f5', 'assistant', 'A good meal and a good run.', NULL, '2027-01-08 06:02:00.001+00', '[{"error": null, "outcome": "created", "record_id": "10aa270a-ac7d-4eb1-9a7b-df6a6195316f", "collection": "meals", "confidence": 0.9, "previous_values": null}, {"error": null, "outcome": "created", "record_id": "eb5eb371-98e8-402d-9b07-5c41748474a5", "collection": "workouts", "confidence": 0.9, "previous_values": null}]', '["How is my week?"]', '["add_glass"]', '2027-01-08 06:02:00+00', NULL, 72),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '9ee9d2f7-9859-4b78-a525-b6698ea2f460', 'user', 'A protein bar, 210 kcal', NULL, '2027-01-08 06:04:00+00', '[]', '[]', '[]', '2027-01-08 06:04:00+00', NULL, 74),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '35c01655-4f3a-5732-9ff5-82e7ff754985', 'assistant', 'Logged as you said.', NULL, '2027-01-08 06:04:00.001+00', '[{"error": null, "outcome": "created", "record_id": "104bb101-047c-46f1-86ef-a704df588b23", "collection": "meals", "confidence": 0.9, "previous_values": null}]', '[]', '[]', '2027-01-08 06:04:00+00', NULL, 75),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '230e5022-78e1-4ebf-a616-5726f756b4b9', 'user', 'It was 250 kcal', NULL, '2027-01-08 06:06:00+00', '[]', '[]', '[]', '2027-01-08 06:06:00+00', NULL, 77),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4be48f58-d726-511e-a969-cc2804fa0f20', 'assistant', 'Changed.', NULL, '2027-01-08 06:06:00.001+00', '[{"error": null, "outcome": "updated", "record_id": "104bb101-047c-46f1-86ef-a704df588b23", "collection": "meals", "confidence": null, "previous_values": {"id": "104bb101-047c-46f1-86ef-a704df588b23", "fatG": 7.73, "kcal": 210, "items": [{"fatG": 7.73, "kcal": 210.0, "name": "Protein bar", "grams": 60.0, "carbsG": 19.57, "fiberG": 3.72, "foodId": "protein_bar", "sugarG": 7.73, "portion": null, "proteinG": 15.46, "nutritionSource": "stated"}], "carbsG": 19.57, "fiberG": 3.72, "source": "chat", "sugarG": 7.73, "eatenAt": "2027-01-08T06:04:00.000Z", "isDraft": false, "photoId": null, "mealType": "snack", "proteinG": 15.46, "revision": 73, "timezone": "Asia/Seoul", "deletedAt": null, "localDate": "2027-01-08", "updatedAt": "2027-01-08T06:04:00.000Z", "description": "Protein bar"}}]', '[]', '[]', '2027-01-08 06:06:00+00', NULL, 78),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'c2dfdb4c-52cc-4e3b-a0b8-f5c9f290847d', 'coach_proactive', 'You''re at 4 of 7 for “Drink 7 glasses of water”. A little this evening would bring it closer.', NULL, '2027-01-08 10:05:00+00', '[]', '[]', '["open_goals"]', '2027-01-08 10:05:00+00', NULL, 80),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'c76f028d-b880-48f9-bbb5-11202c799c81', 'coach_proactive', 'I''ve kept in mind what you told me: “Is allergic to peanuts”. Is there anything new?', NULL, '2027-01-09 00:05:00+00', '[]', '[]', '[]', '2027-01-09 00:05:00+00', NULL, 84),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'cfe04018-43eb-48da-b0cf-ad40df208423', 'user', '', 'cfe04018-43eb-48da-b0cf-ad40df208423', '2027-01-09 06:02:00+00', '[]', '[]', '[]', '2027-01-09 06:02:00+00', NULL, 88),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3fa9ef3f-4060-5071-a097-39a7071a3814', 'assistant', 'That looks like tomato pasta.', NULL, '2027-01-09 06:02:00.001+00', '[{"error": null, "outcome": "created", "record_id": "1ff0512b-bf48-4900-9b43-af054438a2f6", "collection": "meals", "confidence": 0.9, "previous_values": null}]', '[]', '[]', '2027-01-09 06:02:00+00', NULL, 89),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'c7644c03-0a8b-415d-b95a-14d7f3031c12', 'user', 'maybe some crackers?', NULL, '2027-01-09 06:04:00+00', '[]', '[]', '[]', '2027-01-09 06:04:00+00', NULL, 91),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '56b42c99-32ba-5008-b24c-ed5f73a76316', 'assistant', 'Is this about right?', NULL, '2027-01-09 06:04:00.001+00', '[{"error": null, "outcome": "created", "record_id": "2224078d-54d1-4dc1-ab49-6a2ccce38d72", "collection": "meals", "confidence": 0.3, "previous_values": null}]', '[]', '[]', '2027-01-09 06:04:00+00', NULL, 92),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'aee8368c-e1e7-4bdd-be44-21a201ee874f', 'user', 'Three glasses of water', NULL, '2027-01-09 06:06:00+00', '[]', '[]', '[]', '2027-01-09 06:06:00+00', NULL, 94),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'a2f9f0c9-9994-5fb6-b7bb-768f60156fff', 'assistant', 'Well done.', NULL, '2027-01-09 06:06:00.001+00', '[{"error": null, "outcome": "created", "record_id": "cc720645-dd02-41cf-b174-802b8a758bc8", "collection": "water", "confidence": 0.9, "previous_values": null}]', '[]', '[]', '2027-01-09 06:06:00+00', NULL, 95),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'b3beb5c9-7204-403d-9a5d-6da956ecb005', 'user', 'Delete that', NULL, '2027-01-09 06:08:00+00', '[]', '[]', '[]', '2027-01-09 06:08:00+00', NULL, 96),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'ed74f08b-a8af-5768-a077-b2dd1234ffb8', 'assistant', 'Shall I delete it?', NULL, '2027-01-09 06:08:00.001+00', '[{"error": null, "outcome": "delete_requested", "record_id": "cc720645-dd02-41cf-b174-802b8a758bc8", "collection": "water", "confidence": null, "previous_values": {"updatedAt": "2027-01-09T06:06:00.000Z"}}]', '[]', '[]', '2027-01-09 06:08:00+00', NULL, 97),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'fd124dc9-ab5b-4eff-ae62-a65b2464c093', 'user', 'I weigh 6 kg', NULL, '2027-01-09 06:11:00+00', '[]', '[]', '[]', '2027-01-09 06:11:00+00', NULL, 99),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '351fc728-486d-52c7-b52d-8ad90082ef09', 'assistant', 'I couldn''t save that. The reason is on the card below.', NULL, '2027-01-09 06:11:00.001+00', '[{"error": {"code": "validation_failed", "message": "kg: Input should be greater than or equal to 25", "parameters": {"field": "kg"}}, "outcome": "rejected", "record_id": null, "collection": "weights", "confidence": null, "previous_values": null}]', '[]', '[]', '2027-01-09 06:11:00+00', NULL, 100),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'd77b32e7-a9ec-452e-ab57-f6307ab271f5', 'user', 'Remind me to call the dentist at 10 on Monday', NULL, '2027-01-09 06:13:00+00', '[]', '[]', '[]', '2027-01-09 06:13:00+00', NULL, 102),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '880bdf3f-a264-5a5b-b46e-8e697116beff', 'assistant', 'I''ll remind you.', NULL, '2027-01-09 06:13:00.001+00', '[{"error": null, "outcome": "created", "record_id": "d8ed7211-8e2c-4531-9e5b-944f8eccd951", "collection": "promises", "confidence": null, "previous_values": null}]', '[]', '[]', '2027-01-09 06:13:00+00', NULL, 103),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '99aeed9f-96e5-453a-8a2e-56417d693569', 'user', 'Starting my fast', NULL, '2027-01-10 11:02:00+00', '[]', '[]', '[]', '2027-01-10 11:02:00+00', NULL, 115),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'bd3cadaf-598c-5a63-8a1f-6758d6ad198d', 'assistant', 'See you at noon.', NULL, '2027-01-10 11:02:00.001+00', '[{"error": null, "outcome": "created", "record_id": "afd33876-d37b-4224-a8be-96fa9cd250ac", "collection": "fasts", "confidence": null, "previous_values": null}]', '[]', '[]', '2027-01-10 11:02:00+00', NULL, 116);

INSERT INTO public.photos (user_id, id, jpeg, created_at) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'cfe04018-43eb-48da-b0cf-ad40df208423', '\xffd8ffe000104a46494600010100000100010000ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc00011080040004003012200021101031101ffc4001f0000010501010101010100000000000000000102030405060708090a0bffc400b5100002010303020403050504040000017d01020300041105122131410613516107227114328191a1082342b1c11552d1f02433627282090a161718191a25262728292a3435363738393a434445464748494a535455565758595a636465666768696a737475767778797a838485868788898a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8d9dae1e2e3e4e5e6e7e8e9eaf1f2f3f4f5f6f7f8f9faffc4001f0100030101010101010101010000000000000102030405060708090a0bffc400b51100020102040403040705040400010277000102031104052131061241510761711322328108144291a1b1c109233352f0156272d10a162434e125f11718191a262728292a35363738393a434445464748494a535455565758595a636465666768696a737475767778797a82838485868788898a92939495969798999aa2a3a4a5a6a7a8a9aab2b3b4b5b6b7b8b9bac2c3c4c5c6c7c8c9cad2d3d4d5d6d7d8d9dae2e3e4e5e6e7e8e9eaf2f3f4f5f6f7f8f9faffda000c03010002110311003f00f4ba28abda469171ac5cf9517083992423841fe3ed5e0462dbb23d6949257651ad1b7f0deaf7285d2ca4001c7ef3087f238aeeb48d0edb4980244a1a5c7cd2b2fccdfe03dab4b18aef860bf9d9c93c53fb279acde19d5a14677b27217fbac1cfe40e6b35d1e2628e191c1c10460a9af5c154f50d2ed35380c57312b6460301f32fd0f6a27815f6584716faa3cba8ad3d6b41b8d19c64f9d0bfdd940c73e87d0d665704e0e0ecceb8c9495d057a5687a4c3a4d9ac4817cc600cafd771ff000f4ae1fc37025ceb9688e4801b7f1ea0647f2af4b1c577e0a1bc8e4c54f5e53335bd6acfc3f60f7b7b26d8d78007573d801dcd7986b1f14f57ba9645d37659c01b28db0348c3df391efc0fc7d4f8a7ac4975ae0d316490416aaa5a33c0672339f7e081cfbfe3c4f20ed5e95c18ec754551d3a6ec91f5f91e4745d155ebabb7aebb58ebf4ef8a1af59483ed52437b19232b24614a8ef82b8ebee0d7a7787bc4f63e24b533da48d953b6485d70e9e991effe7a1af04f635d0f807599348f11daa7992082e58432a2721c9e173f42473d719a9c1e3ea29a84ddd337ce721a12a0ead08da4b5d3a9ed5a969f6fa95ab5bdc26e53d0f753ea3debcc2e206b5b896dd983344c5091d320e2bd681cd79ff8ce048759dc09ccb12b1cfaf23fa57a58d87bbce7c46167ef72957c3332c3ae59bbb6d058afe24103f535e958af234778983a164707208382a6bd434bd422d52ca3b988af23e600e769ee296067a388f171d533c8be2869cf67e2692eb0e63bb8d1c1db80a40da467bf407f115c97b8af7af12f8760f1269af69705a36cee8e54fe1619c1c77ea78fff005d7936b3e01d7749964096725dc01b6c72c037171d73b4723f967bd79d8fc1cd547382ba67db6439cd0961e342abb4969af539df9837fb35b9e09d39f52f13d8a26f023944cee13380bcf3e99200cfbd1a6f8275ed4df6269d3c20101de71e5019efcf27f0cd7ab7847c236fe16b6744669e79b06599b8dd8ce140cf18c9fcff0028c1e0ea4ea2949686b9ce7342950953a72bc9e9a7e6ce940c0ae03c6b32cbac0556dc638951bfd93927f9115dd5d5cc5696ef34ee238d064b1ed5e5d7d74f7d7935cbeecc8c5f04e703b0fc2bd6c6ced0e53e0f0b1f7b9882b5340d6df46b92db77432604a9dfea3deb2e8af3a1370774764a2a4accf52d3b51b7d4ad96e2ddb2a7a8ee0fa1f7ab6466bc960b89ed58b5bcb242cc3198dc838fc2b6a0f19ea90a90c619ce7399139fd315e8431b1fb671cf0b2fb27a0e00ec2a1b9ba86d2169e6758e34192c7b570b2f8d755910a2fd9e227f8950e57f3245645d5f5cdf36fb9b892639246f3c0cfa0ed4e78d82d8238597534fc45e223ac158a2431dba9de03af2c7d4ff009ffeb62d14579d39b9bbb3b231515647ffd9', '2027-01-09 06:02:00+00');

INSERT INTO public.profiles (user_id, sex, birth_year, height_cm, start_weight_kg, goal_weight_kg, body_type, activity_level, preferences, cycle_tracking, cycle_predictions_paused, fasting_plan, fasting_start_time, fasting_note_accepted) VALUES
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'male', 1981, 180.34, 90.72, 83.91, 'full', 'sedentary', '[]', false, false, '16:8', NULL, false),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'female', 1994, 166, 68, 64, 'average', 'light', '["drink_more_water", "track_cycle", "try_fasting"]', true, false, '16:8', '20:00', true);

INSERT INTO public.promise_checks (user_id, id, promise_id, date, done_at, streak, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'ea2f1040-277f-5c84-8595-cfc1a7cd932c', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-02', '2027-01-01 22:35:00+00', 1, '2027-01-01 22:35:00+00', NULL, 22),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '6cff7a59-0f26-54cc-9364-ddefcb25688f', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-03', '2027-01-02 22:35:00+00', 2, '2027-01-02 22:35:00+00', NULL, 27),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '834898cf-63d6-5f25-9482-aa28e4b0f1d7', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-06', NULL, 0, '2027-01-05 22:35:00+00', NULL, 39),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '2617214e-f9dc-5c55-8639-5bb084dacb8a', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-07', '2027-01-06 22:35:00+00', 1, '2027-01-06 22:35:00+00', NULL, 45),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'd1ed95f8-2196-5ef7-8ad2-2f2e36b40b0b', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-08', '2027-01-07 22:35:00+00', 2, '2027-01-07 22:35:00+00', NULL, 58),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '76bf852e-5433-5b3e-8cf2-4415b6654cff', 'bb622fec-9355-48d2-ab95-44d08864de28', '2027-01-09', '2027-01-08 22:35:00+00', 3, '2027-01-08 22:35:00+00', NULL, 82);

INSERT INTO public.promises (user_id, id, title, "time", repeat_days, start_date, alarm, mission, active, goal_id, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'bb622fec-9355-48d2-ab95-44d08864de28', 'Stretch', '07:30', '[1, 2, 3, 4, 5, 6, 7]', '2027-01-01', true, 'math', true, NULL, '2026-12-31 22:01:00.005+00', NULL, 18),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '0055753c-51a7-4570-addb-e8383d580b7e', 'Cold shower', '06:00', '[6, 7]', '2027-01-02', true, 'photo', true, NULL, '2026-12-31 22:02:00+00', '2026-12-31 22:02:00+00', 21),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '90f1cf38-62bb-42e1-b140-59414dc086af', 'Walk after dinner', '19:30', '[1, 3, 5]', '2027-01-01', false, 'none', false, NULL, '2027-01-04 22:35:00+00', NULL, 37),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '026fceaa-d556-4a18-9fb6-032375f5549d', 'Read before bed', '22:30', '[1, 2, 3, 4, 5, 6, 7]', '2027-01-08', true, 'phrase', true, 'f0bc3cd5-553a-4146-8fb9-cf2ceed4c6cc', '2027-01-07 22:35:00.004+00', NULL, 66),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'd8ed7211-8e2c-4531-9e5b-944f8eccd951', 'Call the dentist', '10:00', '[]', '2027-01-11', true, 'none', true, NULL, '2027-01-09 06:13:00+00', NULL, 101);

INSERT INTO public.rate_limit_windows (key_hash, request_count, expires_at) VALUES
	('039e67cb730603327861dbb5451dd15721b72bc6c9357ad35fb001e8fcb26b2d', 1, '2026-12-31 23:00:00+00'),
	('e211020d5b7f9a013fc6f471583e6d68763a3e2e49d1e7c83b81c5d674ea51b0', 1, '2026-12-31 23:00:00+00'),
	('4084470d2dcb731742dfe13421d3a3bce8c54bd4b8e8f481586fa479d094aacb', 1, '2026-12-31 23:00:00+00'),
	('ef1eac27cecc01eb32f203d13a745913c10db61576ed7edd1e2f402c955b4ce9', 2, '2026-12-31 23:00:00+00'),
	('c78294bb78c4f8a054ea852426f5c314793609e4a0a5437f2e7d52272b3c2160', 1, '2026-12-31 23:00:00+00'),
	('d0a1a17cfe65f05413fac795838a8b00c977831b44f1364213502b26c2b2475e', 1, '2026-12-31 23:00:00+00'),
	('232ec20ce322940941ce5cc0accb04403b9f2cf0c8a605f672348ae8c742b40e', 1, '2027-01-10 12:58:00+00'),
	('b6d508b01a3e4d7814959f9198ac773c9d4657f2d57df7ec6dd7656980e40df8', 1, '2027-01-10 12:58:00+00');

INSERT INTO public.reports (user_id, id, date, body, suggestion, figures, read_at, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '8b97f639-465c-5956-8368-d67d1da69525', '2027-01-07', 'You made time for yourself on 6 of the last seven days. You kept your goal, too: “Drink 6 glasses of water”.

Water reached 7 of your 8 glasses.', 'Take a ten-minute walk after lunch.', '{"steps": null, "glasses": 7, "kcal_in": null, "meal_count": null, "workout_min": null, "fasting_hours": null, "calorie_target": 1750, "has_weight_entry": false, "kept_promise_count": 1, "week_workout_count": 2, "water_target_glasses": 8, "week_logged_day_count": 6}', NULL, '2027-01-07 12:05:00+00', NULL, 57),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '8e9fae20-f6db-5719-9885-e568cc5adb3e', '2027-01-08', 'You moved for 30 minutes today, and I hope it felt good. That makes 3 workouts in seven days.

The meals you logged came to 1,321 kcal, so there was room for more. Water reached 4 of your 8 glasses.', 'Fill a bottle before lunch and finish it by three.', '{"steps": null, "glasses": 4, "kcal_in": 1321, "meal_count": 3, "workout_min": 30, "fasting_hours": null, "calorie_target": 1750, "has_weight_entry": false, "kept_promise_count": 1, "week_workout_count": 3, "water_target_glasses": 8, "week_logged_day_count": 6}', NULL, '2027-01-08 12:05:00+00', NULL, 81),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '02608ecc-93e8-5be9-a453-e86f298de9d1', '2027-01-09', 'You made time for yourself on 6 of the last seven days. You kept your goal, too: “Read before bed”.

The meals you logged came to 510 kcal, so there was room for more. Water reached 5 of your 8 glasses.', 'Take a ten-minute walk after lunch.', '{"steps": null, "glasses": 5, "kcal_in": 510, "meal_count": 1, "workout_min": null, "fasting_hours": null, "calorie_target": 1750, "has_weight_entry": true, "kept_promise_count": 1, "week_workout_count": 3, "water_target_glasses": 8, "week_logged_day_count": 6}', NULL, '2027-01-09 12:05:00+00', NULL, 110),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '7723ac50-b0b1-5061-a195-04648488b4b9', '2027-01-06', 'You moved for 75 minutes today, and I hope it felt good. That makes 2 workouts in seven days. You kept your goal, too: “Drink 6 glasses of water”.

The meals you logged came to 640 kcal, so there was room for more. Water reached 6 of your 8 glasses. Your fast lasted 11 hours.', 'Fill a bottle before lunch and finish it by three.', '{"steps": null, "glasses": 6, "kcal_in": 640, "meal_count": 1, "workout_min": 75, "fasting_hours": 11.0, "calorie_target": 1750, "has_weight_entry": true, "kept_promise_count": 0, "week_workout_count": 2, "water_target_glasses": 8, "week_logged_day_count": 5}', '2027-01-10 00:05:00+00', '2027-01-10 00:05:00+00', NULL, 111);

INSERT INTO public.sign_in_codes (email, code_hash, attempt_count, expires_at) VALUES
	('sam@example.com', '7fb56b1c474d06444a7a39fc0610697823285cd4e0120cd71851eb0e21849115', 0, '2027-01-10 12:13:00+00');

INSERT INTO public.subscriptions (store, store_id, user_id, tier, is_trial, expires_at, replaced_store_id, queried_at) VALUES
	('app_store', '2000000812345678', '172295ce-9fd7-4a25-9593-15f6b459910b', 'promax', false, '2027-02-01 00:00:00+00', NULL, '2026-12-31 22:00:00+00'),
	('play_store', 'play-purchase-token-1', '5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'pro', true, '2027-01-07 22:00:00+00', NULL, '2026-12-31 22:00:00+00');

INSERT INTO public.water_entries (user_id, id, at, glasses, timezone, local_date, source, is_draft, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '4df307b6-4221-41bc-8795-908a54627966', '2027-01-02 06:00:00+00', 6, 'Asia/Seoul', '2027-01-02', 'form', false, '2027-01-02 06:00:00+00', NULL, 24),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '674f842d-b722-4197-8e83-ec051af291a6', '2027-01-03 06:00:00+00', 7, 'Asia/Seoul', '2027-01-03', 'form', false, '2027-01-03 06:00:00+00', NULL, 29),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'b97147e0-4a8c-432d-b1ce-4f1cf0e9a413', '2027-01-05 06:00:00+00', 5, 'Asia/Seoul', '2027-01-05', 'form', false, '2027-01-05 06:00:00+00', NULL, 38),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'a6a25483-b6ab-4c60-a108-6ddb9aa8f49a', '2027-01-06 06:00:00+00', 6, 'Asia/Seoul', '2027-01-06', 'form', false, '2027-01-06 06:00:00+00', NULL, 41),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'dec8fafc-895b-4f22-867e-2292ddfefe54', '2027-01-07 06:00:00+00', 7, 'Asia/Seoul', '2027-01-07', 'form', false, '2027-01-07 06:00:00+00', NULL, 48),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '1fd6d88a-3d25-4e8d-8234-9bd7c5e350f9', '2027-01-08 06:00:00+00', 4, 'Asia/Seoul', '2027-01-08', 'form', false, '2027-01-08 06:00:00+00', NULL, 68),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'c5a71aa8-3e3b-4579-8dde-af1e0a19eac0', '2027-01-09 06:00:00+00', 5, 'Asia/Seoul', '2027-01-09', 'form', false, '2027-01-09 06:00:00+00', NULL, 85),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'cc720645-dd02-41cf-b174-802b8a758bc8', '2027-01-09 06:06:00+00', 3, 'Asia/Seoul', '2027-01-09', 'chat', false, '2027-01-09 06:09:00+00', '2027-01-09 06:09:00+00', 98),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'b6790fb7-a582-4ffe-b744-d6fbbc7dee33', '2027-01-10 00:05:00+00', 7, 'Asia/Seoul', '2027-01-10', 'form', false, '2027-01-10 00:05:00.002+00', NULL, 113),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'ebc091d4-db96-4ff4-bb74-5a14dcb39934', '2027-01-10 00:05:00+00', 3, 'America/Los_Angeles', '2027-01-09', 'form', false, '2027-01-10 00:05:00.001+00', NULL, 11);

INSERT INTO public.weight_entries (user_id, id, at, kg, timezone, local_date, source, is_draft, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', '20924add-d920-4402-a67c-9c7d9ba96256', '2026-12-31 22:00:00+00', 68, 'Asia/Seoul', '2027-01-01', 'form', false, '2026-12-31 22:00:00+00', NULL, 3),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', '597e6877-d538-4848-8b93-c3006340a266', '2026-12-31 22:00:00+00', 90.72, 'America/Los_Angeles', '2026-12-31', 'form', false, '2026-12-31 22:00:00+00', NULL, 3),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'cb471ac5-18e3-40ad-998d-02db73e24af3', '2026-10-01 22:10:00+00', 69.4, 'Asia/Seoul', '2026-10-02', 'form', false, '2026-12-31 22:01:00.001+00', NULL, 14),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3a22ba23-8c0e-4602-b540-bc1365b2999f', '2027-01-02 22:35:00+00', 67.7, 'Asia/Seoul', '2027-01-03', 'form', false, '2027-01-02 22:35:00.001+00', NULL, 28),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '64f519d1-0eca-42c6-9a86-92a84f657ce9', '2027-01-05 22:35:00+00', 67.4, 'Asia/Seoul', '2027-01-06', 'form', false, '2027-01-05 22:35:00.001+00', NULL, 40),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'd03007f1-f7d8-4f56-bace-075ef6ad6250', '2027-01-08 22:35:00+00', 67.1, 'Asia/Seoul', '2027-01-09', 'form', false, '2027-01-08 22:35:00.001+00', NULL, 83),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '3b873425-d671-4d06-9a82-c3d2587d1a7d', '2027-01-09 06:15:00+00', 76.1, 'Asia/Seoul', '2027-01-09', 'form', false, '2027-01-09 06:16:00+00', '2027-01-09 06:16:00+00', 109),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'cf3bbd25-e1e3-42d9-8304-373555beebfc', '2027-01-10 00:05:00+00', 89.81, 'America/Los_Angeles', '2027-01-09', 'form', false, '2027-01-10 00:05:00+00', NULL, 10);

INSERT INTO public.workout_entries (user_id, id, at, activity, activity_id, duration_min, is_duration_estimated, distance_km, sets, reps, met, body_weight_kg, kcal_burned, is_kcal_computed, timezone, local_date, source, is_draft, updated_at, deleted_at, revision) VALUES
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'd312c800-e5f7-409e-9751-83012c83720d', '2027-01-03 06:00:00+00', 'Push-ups', 'push_ups', 2, true, NULL, 3, 12, 3.8, 67.7, 9, true, 'Asia/Seoul', '2027-01-03', 'form', false, '2027-01-03 06:00:00.004+00', NULL, 33),
	('5e5cda15-ff6b-4ee3-9240-b019b7af59fa', 'ab456541-9b89-438f-bd49-483187ccca32', '2027-01-03 06:02:00+00', 'Caminata', 'walking', 40, false, NULL, NULL, NULL, 3.8, 90.72, 230, true, 'America/Los_Angeles', '2027-01-02', 'chat', false, '2027-01-03 06:02:00+00', NULL, 7),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'fcfa55d3-10a9-4f67-9ffe-529e581bee5d', '2027-01-06 06:00:00+00', 'Pottery wheel', NULL, 75, false, NULL, NULL, NULL, 2.5, 67.4, 210, false, 'Asia/Seoul', '2027-01-06', 'form', false, '2027-01-06 06:00:00.003+00', NULL, 44),
	('172295ce-9fd7-4a25-9593-15f6b459910b', 'eb5eb371-98e8-402d-9b07-5c41748474a5', '2027-01-08 06:02:00+00', 'Run', 'running', 30, false, 5, NULL, NULL, 8, 67.4, 270, true, 'Asia/Seoul', '2027-01-08', 'chat', false, '2027-01-08 06:02:00+00', NULL, 70),
	('172295ce-9fd7-4a25-9593-15f6b459910b', '27620a45-a46c-4237-8e0d-f5cc0add6fd2', '2027-01-09 06:14:00+00', 'Running', 'running', 30, false, NULL, NULL, NULL, 8, 67.1, 268, true, 'Asia/Seoul', '2027-01-09', 'form', false, '2027-01-09 06:15:00+00', '2027-01-09 06:15:00+00', 107);
