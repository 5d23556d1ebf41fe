from hypothesis import strategies as st

THAI_CHARACTERS = [chr(code_point) for code_point in range(0x0E01, 0x0E5C)]
OTHER_TEXTS = [*" .(:7a\u00a0\u200b\u200d\u0301\ufe0f😀", "ๆ", "ฯ", "กาแฟ", "มาก", "ค่อย"]

mixed_text = st.lists(st.sampled_from(THAI_CHARACTERS) | st.sampled_from(OTHER_TEXTS)).map("".join)
