"""The joints and garments that every packed person has."""

PARENT_OF: dict[str, str | None] = {
    "Hips": None,
    "Spine": "Hips",
    "Spine2": "Spine",
    "Head": "Spine2",
    **{
        side + joint: parent if parent in ("Hips", "Spine2") else side + parent
        for side in ("Left", "Right")
        for joint, parent in (
            ("Shoulder", "Spine2"),
            ("Arm", "Shoulder"),
            ("ForeArm", "Arm"),
            ("Hand", "ForeArm"),
            ("UpLeg", "Hips"),
            ("Leg", "UpLeg"),
            ("Foot", "Leg"),
        )
    },
}
JOINTS = list(PARENT_OF)

# A person's mesh has one part for each, in this order.
GARMENTS = ("skin", "top", "sleeves", "trousers", "shins", "shoes", "hair")
