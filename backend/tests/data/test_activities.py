from app.data.activities import find_activity, load_activities


def test_every_name_and_alias_finds_its_own_activity():
    for activity in load_activities():
        for name in (activity.id, *activity.names.values(), *activity.aliases):
            assert find_activity(name) is activity, name


def test_lookup_ignores_case_width_and_spacing():
    assert find_activity("  Ｔａｂｌｅ   TENNIS ").id == "table_tennis"
