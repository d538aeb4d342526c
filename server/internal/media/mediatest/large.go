package mediatest

import (
	"bytes"
	"encoding/binary"
	"io"
)

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

// PadContent returns content followed by zeros up to sizeBytes.
func PadContent(content []byte, sizeBytes int64) io.Reader {
	return io.LimitReader(io.MultiReader(bytes.NewReader(content), zeroReader{}), sizeBytes)
}

// OpenLargeVideo returns a valid video that a second mdat box extends to sizeBytes.
func OpenLargeVideo(sizeBytes int64) io.Reader {
	video := Video{MovieBoxes: NewLocationBox()}.Encode()
	video = binary.BigEndian.AppendUint32(video, uint32(sizeBytes)-uint32(len(video)))
	return PadContent(append(video, "mdat"...), sizeBytes)
}
