package inspect

import (
	"bytes"
	"image"
	"math"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// exifOrientation is the value of the EXIF Orientation tag, 1 to 8.
type exifOrientation uint16

const (
	upright exifOrientation = 1
	// firstTransposed and every later orientation exchange width and height.
	firstTransposed exifOrientation = 5
)

// orientationTransforms map the unit square of the stored image to that of the upright image.
var orientationTransforms = map[exifOrientation]f64.Aff3{
	1: {1, 0, 0, 0, 1, 0},
	2: {-1, 0, 1, 0, 1, 0},
	3: {-1, 0, 1, 0, -1, 1},
	4: {1, 0, 0, 0, -1, 1},
	5: {0, 1, 0, 1, 0, 0},
	6: {0, -1, 1, 1, 0, 0},
	7: {0, -1, 1, -1, 0, 1},
	8: {0, 1, 0, -1, 0, 1},
}

var metadataFormats = map[string]imagemeta.ImageFormat{
	"jpeg": imagemeta.JPEG,
	"png":  imagemeta.PNG,
	"webp": imagemeta.WebP,
}

// readOrientation returns upright when the tag is missing or unreadable, as image viewers do.
func readOrientation(content []byte, formatName string) exifOrientation {
	var value uint16
	_, err := imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(content),
		ImageFormat: metadataFormats[formatName],
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			switch number := tag.Value.(type) {
			case uint16:
				value = number
			case uint32: // Android's ExifInterface can write the tag as a LONG.
				value = uint16(min(number, math.MaxUint16))
			}
			return imagemeta.ErrStopWalking
		},
	})
	if _, isKnown := orientationTransforms[exifOrientation(value)]; err != nil || !isKnown {
		return upright
	}
	return exifOrientation(value)
}

// resizeImage returns source upright, on white, with no edge longer than maxEdge.
func resizeImage(source image.Image, maxEdge int, orientation exifOrientation) image.Image {
	size := source.Bounds().Size()
	scale := min(1, float64(maxEdge)/float64(max(size.X, size.Y)))
	width := max(1, math.Round(float64(size.X)*scale))
	height := max(1, math.Round(float64(size.Y)*scale))
	if orientation >= firstTransposed {
		width, height = height, width
	}

	// Bilinear sampling reads every source pixel only up to a ratio of 2. Halving first avoids
	// aliasing without the kernel scalers' buffer of 32 bytes per pixel.
	for max(size.X, size.Y) > 2*maxEdge {
		size = image.Pt((size.X+1)/2, (size.Y+1)/2)
		halved := image.NewRGBA(image.Rectangle{Max: size})
		draw.ApproxBiLinear.Scale(halved, halved.Bounds(), source, source.Bounds(), draw.Src, nil)
		source = halved
	}

	unit := orientationTransforms[orientation]
	sourceWidth, sourceHeight := float64(size.X), float64(size.Y)
	transform := f64.Aff3{
		width * unit[0] / sourceWidth, width * unit[1] / sourceHeight, width * unit[2],
		height * unit[3] / sourceWidth, height * unit[4] / sourceHeight, height * unit[5],
	}
	result := image.NewRGBA(image.Rect(0, 0, int(width), int(height)))
	draw.Draw(result, result.Bounds(), image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Transform(result, transform, source, source.Bounds(), draw.Over, nil)
	return result
}
