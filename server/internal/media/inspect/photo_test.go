package inspect_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/media/mediatest"
)

// newWebP returns a lossless WebP image of one transparent pixel.
func newWebP() []byte {
	return []byte("RIFF\x1A\x00\x00\x00WEBPVP8L\x0D\x00\x00\x00\x2F\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xFE\x07\x00")
}

func normalizePhoto(t *testing.T, content []byte) inspect.Photo {
	t.Helper()
	photo, err := inspect.NewInspector().NormalizePhoto(t.Context(), openSection(content))
	require.NoError(t, err)
	return photo
}

// describeJPEG returns the size and the colours of the corner pixels, in reading order.
func describeJPEG(t *testing.T, content []byte) string {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	size := decoded.Bounds().Size()
	colorNames := map[[3]uint32]string{{1, 0, 0}: "red", {0, 1, 0}: "green", {0, 0, 1}: "blue", {1, 1, 1}: "white"}
	description := fmt.Sprintf("%dx%d", size.X, size.Y)
	for _, corner := range []image.Point{{0, 0}, {size.X - 1, 0}, {0, size.Y - 1}, {size.X - 1, size.Y - 1}} {
		red, green, blue, _ := decoded.At(corner.X, corner.Y).RGBA()
		description += " " + colorNames[[3]uint32{red >> 15, green >> 15, blue >> 15}]
	}
	return description
}

func TestNormalizePhotoAppliesEXIFOrientation(t *testing.T) {
	for orientation, expected := range map[uint32]string{
		0: "64x48 red green blue white",
		1: "64x48 red green blue white",
		2: "64x48 green red white blue",
		3: "64x48 white blue green red",
		4: "64x48 blue white red green",
		5: "48x64 red blue green white",
		6: "48x64 blue red white green",
		7: "48x64 white green blue red",
		8: "48x64 green white red blue",
		9: "64x48 red green blue white",
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			photo := normalizePhoto(t, mediatest.NewJPEG(t, 64, 48, mediatest.NewEXIFSegment(orientation)))
			require.Equal(t, expected, describeJPEG(t, photo.Content))
			require.Equal(t, expected, describeJPEG(t, photo.Thumbnail))
		})
	}
}

// The source is narrow because the race detector takes seconds per megapixel.
func TestNormalizePhotoResizesARotatedPanorama(t *testing.T) {
	source := mediatest.NewJPEG(t, 4400, 110)
	for orientation, expected := range map[uint32]string{
		5: "51x2048 red blue green white",
		6: "51x2048 blue red white green",
		7: "51x2048 white green blue red",
		8: "51x2048 green white red blue",
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			t.Parallel()
			photo := normalizePhoto(t, slices.Concat(source[:2], mediatest.NewEXIFSegment(orientation), source[2:]))
			require.Equal(t, expected, describeJPEG(t, photo.Content))
			require.Equal(t, []int{51, 2048}, []int{photo.Width, photo.Height})
		})
	}
}

func TestNormalizePhotoReadsOrientationAfterAnXMPSegment(t *testing.T) {
	xmp := mediatest.NewJPEGSegment(0xE1, []byte("http://ns.adobe.com/xap/1.0/\x00<x:xmpmeta/>"))
	photo := normalizePhoto(t, mediatest.NewJPEG(t, 64, 48, xmp, mediatest.NewEXIFSegment(6)))
	require.Equal(t, "48x64 blue red white green", describeJPEG(t, photo.Content))
}

func TestNormalizePhotoKeepsOnePixelOfAVeryNarrowImage(t *testing.T) {
	photo := normalizePhoto(t, mediatest.NewJPEG(t, 9000, 2))
	require.Equal(t, []int{2048, 1}, []int{photo.Width, photo.Height})
}

func TestNormalizePhotoLimitsTheThumbnailTo640Pixels(t *testing.T) {
	photo := normalizePhoto(t, mediatest.NewJPEG(t, 2048, 128))
	require.Equal(t, "640x40 red green blue white", describeJPEG(t, photo.Thumbnail))
}

func TestNormalizePhotoRemovesMetadataWithoutEncodingAgain(t *testing.T) {
	location := []byte(mediatest.Location)
	tagged := mediatest.NewJPEG(t, 64, 48,
		mediatest.NewJPEGSegment(0xE0, slices.Concat([]byte("JFIF\x00"), location)),
		mediatest.NewEXIFSegment(1),
		mediatest.NewJPEGSegment(0xE1, slices.Concat([]byte("http://ns.adobe.com/xap/1.0/\x00"), location)),
		mediatest.NewJPEGSegment(0xE2, slices.Concat([]byte("MPF\x00"), location)),
		mediatest.NewJPEGSegment(0xED, slices.Concat([]byte("Photoshop 3.0\x00"), location)),
		mediatest.NewJPEGSegment(0xFE, location))
	motionPhotoVideo := mediatest.Video{MovieBoxes: mediatest.NewLocationBox()}.Encode()

	photo := normalizePhoto(t, slices.Concat(tagged, motionPhotoVideo))

	require.Equal(t, mediatest.NewJPEG(t, 64, 48), photo.Content)
}

func TestNormalizePhotoKeepsTheColorProfileOfARotatedPhoto(t *testing.T) {
	profile := mediatest.NewJPEGSegment(0xE2, []byte("ICC_PROFILE\x00\x01\x01Display P3"))
	photo := normalizePhoto(t, mediatest.NewJPEG(t, 64, 48, mediatest.NewEXIFSegment(6), profile))
	require.Equal(t, profile, photo.Content[2:2+len(profile)])
}

func TestNormalizePhotoConvertsPNGToJPEG(t *testing.T) {
	photo := normalizePhoto(t, mediatest.EncodePNG(t, mediatest.NewQuadrantImage(64, 48)))
	require.Equal(t, "64x48 red green blue white", describeJPEG(t, photo.Content))
}

func TestNormalizePhotoDrawsATransparentWebPOnWhite(t *testing.T) {
	require.Equal(t, "1x1 white white white white", describeJPEG(t, normalizePhoto(t, newWebP()).Content))
}

func TestNormalizePhotoRefusesTooManyPixelsFromTheHeaderAlone(t *testing.T) {
	header := mediatest.EncodePNG(t, mediatest.NewQuadrantImage(2, 2))[:33]
	binary.BigEndian.PutUint32(header[16:], 30_000)
	binary.BigEndian.PutUint32(header[20:], 30_000)
	binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))

	_, err := inspect.NewInspector().NormalizePhoto(t.Context(), openSection(header))

	requireRefusal(t, "media_too_large", err)
}

func TestNormalizePhotoRefusesATruncatedJPEG(t *testing.T) {
	content := mediatest.NewJPEG(t, 640, 480)
	_, err := inspect.NewInspector().NormalizePhoto(t.Context(), openSection(content[:len(content)/2]))
	requireRefusal(t, "media_invalid", err)
}

func FuzzNormalizePhoto(f *testing.F) {
	f.Add(mediatest.NewJPEG(f, 16, 8, mediatest.NewEXIFSegment(6)))
	f.Add(mediatest.NewJPEG(f, 16, 8))
	f.Add(mediatest.EncodePNG(f, mediatest.NewQuadrantImage(4, 4)))
	f.Add(newWebP())
	inspector := inspect.NewInspector()
	f.Fuzz(func(t *testing.T, content []byte) {
		// A few bytes can describe a valid image whose decoding exceeds the fuzzer's timeout.
		if header, _, _ := image.DecodeConfig(bytes.NewReader(content)); header.Width*header.Height > 100_000 {
			return
		}
		photo, err := inspector.NormalizePhoto(t.Context(), openSection(content))
		if err != nil {
			require.Regexp(t, "^media_(invalid|too_large): ", err.Error())
			return
		}
		config, err := jpeg.DecodeConfig(bytes.NewReader(photo.Content))
		require.NoError(t, err)
		require.Equal(t, []int{config.Width, config.Height}, []int{photo.Width, photo.Height})
		require.LessOrEqual(t, max(photo.Width, photo.Height), 2048)
	})
}
