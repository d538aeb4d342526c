// Package mediatest generates photos, videos and PDFs for tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Location is the position that tagged files hold, in ISO 6709 form.
const Location = "+41.1496-008.6110/"

// NewQuadrantImage returns an image whose quadrants are red and green above blue and white.
func NewQuadrantImage(width, height int) *image.RGBA {
	result := image.NewRGBA(image.Rect(0, 0, width, height))
	colors := []color.RGBA{{255, 0, 0, 255}, {0, 255, 0, 255}, {0, 0, 255, 255}, {255, 255, 255, 255}}
	for index, fill := range colors {
		column, row := index%2, index/2
		area := image.Rect(column*width/2, row*height/2, (column+1)*width/2, (row+1)*height/2)
		draw.Draw(result, area, image.NewUniform(fill), image.Point{}, draw.Src)
	}
	return result
}

// NewJPEG returns a quadrant image with segments after its start-of-image marker.
func NewJPEG(t testing.TB, width, height int, segments ...[]byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, NewQuadrantImage(width, height), &jpeg.Options{Quality: 90}))
	return slices.Insert(encoded.Bytes(), 2, slices.Concat(segments...)...)
}

// EncodePNG returns source as a PNG file.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

// NewJPEGSegment returns a marker segment.
func NewJPEGSegment(marker byte, payload []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload)
}

// EXIFLatitude is the encoding of 41.1496 degrees in NewEXIFSegment.
var EXIFLatitude = encodeUint32s(411496, 10000, 0, 1, 0, 1)

// NewEXIFSegment returns an APP1 segment with an orientation and the GPS position of Location.
func NewEXIFSegment(orientation uint32) []byte {
	const gpsOffset, latitudeOffset, longitudeOffset = 38, 68, 92
	return NewJPEGSegment(0xE1, slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2A"), encodeUint32s(8),
		// An entry is a tag and a type, a count, and a value or its offset.
		[]byte{0, 2}, encodeUint32s(0x0112_0003, 1, orientation<<16, 0x8825_0004, 1, gpsOffset, 0),
		[]byte{0, 2}, encodeUint32s(0x0002_0005, 3, latitudeOffset, 0x0004_0005, 3, longitudeOffset, 0),
		EXIFLatitude, encodeUint32s(86110, 10000, 0, 1, 0, 1),
	))
}

func encodeUint32s(values ...uint32) []byte {
	var encoded []byte
	for _, value := range values {
		encoded = binary.BigEndian.AppendUint32(encoded, value)
	}
	return encoded
}
