package inspect

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"
	"slices"

	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

const (
	maxPhotoEdge     = 2048
	photoQuality     = 80
	maxThumbnailEdge = 640
	thumbnailQuality = 70
)

// Photo is an upright JPEG without metadata, and its JPEG thumbnail.
type Photo struct {
	Content   []byte
	Thumbnail []byte
	Width     int
	Height    int
}

// NormalizePhoto converts a JPEG, PNG or WebP image to the stored form. An upright JPEG within the
// size limit keeps its compressed pixels, so it loses no quality.
func (i *Inspector) NormalizePhoto(ctx context.Context, file *io.SectionReader) (Photo, error) {
	config, formatName, err := image.DecodeConfig(io.NewSectionReader(file, 0, file.Size()))
	if err != nil {
		return Photo{}, newInvalidPhotoError(err)
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > MaxPixelCount {
		return Photo{}, apperror.New(api.ErrorCodeMediaTooLarge,
			"image of %d x %d pixels exceeds the limit of %d pixels",
			config.Width, config.Height, MaxPixelCount)
	}
	release, err := i.reservePixels(ctx, pixelCount)
	if err != nil {
		return Photo{}, err
	}
	defer release()

	content := make([]byte, file.Size())
	if _, err := file.ReadAt(content, 0); err != nil {
		return Photo{}, fmt.Errorf("read image: %w", err)
	}
	return convertPhoto(content, formatName)
}

func convertPhoto(content []byte, formatName string) (Photo, error) {
	orientation := readOrientation(content, formatName)
	var stripped strippedJPEG
	if formatName == "jpeg" {
		var err error
		if stripped, err = stripJPEG(content); err != nil {
			return Photo{}, newInvalidPhotoError(err)
		}
		content = stripped.content
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return Photo{}, newInvalidPhotoError(err)
	}
	if decoded.Bounds().Empty() {
		return Photo{}, apperror.New(api.ErrorCodeMediaInvalid, "image has no pixels")
	}
	// The encoder writes YCbCr, which the profile of a CMYK or greyscale source does not describe.
	var colorProfile []byte
	if _, isYCbCr := decoded.(*image.YCbCr); isYCbCr {
		colorProfile = stripped.colorProfile
	}

	size := decoded.Bounds().Size()
	_, isCMYK := decoded.(*image.CMYK)
	if formatName != "jpeg" || isCMYK || orientation != upright || max(size.X, size.Y) > maxPhotoEdge {
		decoded = resizeImage(decoded, maxPhotoEdge, orientation)
		size = decoded.Bounds().Size()
		if content, err = encodeJPEG(decoded, photoQuality, colorProfile); err != nil {
			return Photo{}, err
		}
	}
	thumbnail, err := encodeJPEG(resizeImage(decoded, maxThumbnailEdge, upright), thumbnailQuality, colorProfile)
	if err != nil {
		return Photo{}, err
	}
	return Photo{Content: content, Thumbnail: thumbnail, Width: size.X, Height: size.Y}, nil
}

func encodeJPEG(source image.Image, quality int, colorProfile []byte) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return slices.Insert(encoded.Bytes(), markerSize, colorProfile...), nil
}

func newInvalidPhotoError(cause error) error {
	return apperror.New(api.ErrorCodeMediaInvalid, "image cannot be decoded: %v", cause)
}
