import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import get_error
from stock.limits import MAX_PHOTO_BYTES
from stock.tests.factories import build_jpeg, create_item, encode_image, generate_id
from stock.tests.helpers import pull_page, upload_photo

SECRET = b"1.3521N 103.8198E"
BLOB_SUFFIXES = ["", "/thumbnail"]
END_MARKER = b"\xff\xd9"
RESTART_MARKER = b"\xff\xd0"


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif.tobytes()


def build_decompression_bomb():
    frame_header = b"\xff\xc0\x00\x11\x08"
    return build_jpeg().replace(
        frame_header + struct.pack(">HH", 1600, 1600),
        frame_header + struct.pack(">HH", 65_000, 65_000),
    )


def build_multi_picture_jpeg():
    image = Image.new("RGB", (1600, 1600))
    return encode_image(image, "MPO", save_all=True, append_images=[image], comment=SECRET)


def list_stored_files(media_root):
    return sorted(media_root.rglob("*.jpg"))


@pytest.fixture
def photo_id(member):
    return create_item(member, "uploading").photos.get().uuid


@pytest.fixture
def upload_and_download(member_client, anonymous_client, photo_id):
    def send_requests(content, suffix=""):
        blob_key = upload_photo(member_client, photo_id, content).json()["blobKey"]
        return anonymous_client.get(f"/blobs/{blob_key}{suffix}", HTTP_ACCEPT="image/*")

    return send_requests


def test_uploaded_blob_key_reaches_other_phones(member_client, photo_id):
    cursor = pull_page(member_client)["cursor"]

    blob_key = upload_photo(member_client, photo_id).json()["blobKey"]

    assert pull_page(member_client, cursor)["items"][0]["photos"][0]["blobKey"] == blob_key


def test_repeated_upload_returns_the_same_key_and_stores_nothing(
    member_client, photo_id, media_root
):
    first_response = upload_photo(member_client, photo_id)
    stored_files = list_stored_files(media_root)

    response = upload_photo(member_client, photo_id, build_jpeg(mode="L"))

    assert response.json() == first_response.json()
    assert list_stored_files(media_root) == stored_files


def test_photo_id_in_the_path_may_be_upper_case(member_client, photo_id):
    assert upload_photo(member_client, str(photo_id).upper()).status_code == 200


def test_upload_of_an_unknown_photo_gets_404(member_client):
    assert upload_photo(member_client, generate_id()).status_code == 404


def test_upload_of_another_business_photo_gets_404(member_client):
    other_photo = create_item(MemberFactory()).photos.get()

    assert upload_photo(member_client, other_photo.uuid).status_code == 404


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"uri": "file:///photo.jpg"}', id="JSON"),
        pytest.param(encode_image(Image.new("RGB", (1600, 1600)), "PNG"), id="PNG"),
        pytest.param(build_jpeg(size=(1600, 1200)), id="not square"),
        pytest.param(build_jpeg(size=(800, 800)), id="too small"),
        pytest.param(build_jpeg()[:100], id="truncated header"),
        pytest.param(build_jpeg()[:-1000], id="truncated scan"),
        pytest.param(build_jpeg(progressive=True)[:-1000], id="truncated progressive scan"),
        pytest.param(build_jpeg()[:-1000] + END_MARKER, id="end marker inside the scan"),
        pytest.param(
            build_jpeg(progressive=True)[:-1000] + END_MARKER,
            id="end marker inside a progressive scan",
        ),
        pytest.param(
            build_jpeg(mode="CMYK")[:-1000] + END_MARKER, id="end marker inside a CMYK scan"
        ),
        pytest.param(
            build_jpeg(restart_marker_rows=1).partition(RESTART_MARKER)[0] + END_MARKER,
            id="end marker instead of a restart marker",
        ),
        pytest.param(build_decompression_bomb(), id="decompression bomb"),
    ],
)
def test_invalid_photo_gets_400_and_stores_nothing(member_client, photo_id, media_root, content):
    response = upload_photo(member_client, photo_id, content)

    assert get_error(response) == (400, "invalid_photo")
    assert list_stored_files(media_root) == []


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_jpeg().replace(END_MARKER, bytes(32) + END_MARKER), id="padded scan"),
        pytest.param(build_jpeg().replace(b"JFIF\0\x01", b"JFIF\0\x02"), id="unknown JFIF version"),
        pytest.param(
            build_jpeg(icc_profile=b"profile").replace(b"ICC_PROFILE\0\x01", b"ICC_PROFILE\0\x02"),
            id="malformed colour profile",
        ),
        pytest.param(build_jpeg(mode="CMYK", subsampling="4:2:0"), id="unusual subsampling"),
    ],
)
def test_complete_jpeg_with_a_decoder_warning_is_accepted(member_client, photo_id, content):
    assert upload_photo(member_client, photo_id, content).status_code == 200


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_PHOTO_BYTES, 200), (MAX_PHOTO_BYTES + 1, 413)]
)
def test_photo_is_at_most_5_mb(member_client, photo_id, byte_count, expected_status):
    content = build_jpeg().ljust(byte_count, b"\0")

    assert upload_photo(member_client, photo_id, content).status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_jpeg(exif=build_exif(GPSInfo={28: SECRET})), id="GPS"),
        pytest.param(build_jpeg(exif=b"Exif\0\0" + SECRET), id="malformed EXIF"),
        pytest.param(build_jpeg(xmp=SECRET), id="XMP"),
        pytest.param(build_jpeg(comment=SECRET), id="comment"),
        pytest.param(build_jpeg() + SECRET, id="trailing bytes"),
        pytest.param(build_multi_picture_jpeg(), id="second picture"),
    ],
)
@pytest.mark.parametrize("suffix", BLOB_SUFFIXES)
def test_metadata_is_removed(upload_and_download, content, suffix):
    assert SECRET in content

    blob = upload_and_download(content, suffix).content

    assert SECRET not in blob
    assert [marker for marker, _ in Image.open(BytesIO(blob)).applist] == ["APP0"]


@pytest.mark.parametrize("suffix", BLOB_SUFFIXES)
def test_colour_profile_is_kept(upload_and_download, suffix):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    blob = upload_and_download(build_jpeg(icc_profile=profile), suffix).content

    assert Image.open(BytesIO(blob)).info["icc_profile"] == profile


def test_exif_orientation_is_applied_before_it_is_removed(upload_and_download):
    image = Image.new("L", (1600, 1600))
    image.paste(255, (0, 0, 800, 800))

    blob = upload_and_download(encode_image(image, exif=build_exif(Orientation=6))).content

    assert Image.open(BytesIO(blob)).getbbox() == (800, 0, 1600, 800)


@pytest.mark.parametrize(
    "options", [{}, {"progressive": True}, {"mode": "L"}, {"mode": "CMYK"}], ids=repr
)
@pytest.mark.parametrize(("suffix", "expected_size"), [("", 1600), ("/thumbnail", 320)])
def test_each_kind_of_jpeg_is_served_in_both_sizes(
    upload_and_download, options, suffix, expected_size
):
    response = upload_and_download(build_jpeg(**options), suffix)

    assert response["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == (expected_size, expected_size)


def test_blob_is_cacheable_as_immutable(upload_and_download):
    response = upload_and_download(build_jpeg())

    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("blob_key", ["0" * 32, "not-a-key"])
@pytest.mark.parametrize("suffix", BLOB_SUFFIXES)
def test_unknown_blob_gets_an_uncached_404(anonymous_client, blob_key, suffix):
    response = anonymous_client.get(f"/blobs/{blob_key}{suffix}")

    assert (response.status_code, response["Cache-Control"]) == (404, "no-store")
