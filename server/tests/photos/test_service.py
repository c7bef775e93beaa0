from tests.photos.builders import create_photo


def test_the_same_image_is_one_photo(app):
    assert create_photo("red").id == create_photo("red").id


def test_saving_an_image_again_keeps_an_omitted_caption(app):
    create_photo(caption_fr="La cuve", caption_en="The bowl")

    photo = create_photo(caption_en="The north bowl")

    assert (photo.caption_fr, photo.caption_en) == ("La cuve", "The north bowl")
