package inspect

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
)

// JPEG markers, from ITU-T T.81 table B.1.
const (
	markerPrefix       = 0xFF
	markerFirstFrame   = 0xC0
	markerFirstRestart = 0xD0
	markerLastRestart  = 0xD7
	markerEndOfImage   = 0xD9
	markerStartOfScan  = 0xDA
	markerJFIF         = 0xE0
	markerColorProfile = 0xE2
	markerAdobe        = 0xEE

	markerSize        = 2
	segmentHeaderSize = 4
	jfifPayloadSize   = 14
	adobePayloadSize  = 12
	// maxScanCount bounds decoding time: each scan of a progressive JPEG visits every block.
	maxScanCount = 100
)

var errTruncatedJPEG = errors.New("JPEG ends before its end-of-image marker")

type strippedJPEG struct {
	content []byte
	// colorProfile holds the ICC segments of content. Wide-gamut photos need them.
	colorProfile []byte
}

// stripJPEG copies the segments that a decoder needs. It omits EXIF, XMP, IPTC, comments and
// everything after the image, where a motion photo keeps its video.
func stripJPEG(source []byte) (strippedJPEG, error) {
	result := strippedJPEG{content: append(make([]byte, 0, len(source)), source[:markerSize]...)}
	scanCount := 0
	for remaining := source[markerSize:]; ; {
		remaining = remaining[findMarker(remaining):]
		if len(remaining) >= markerSize && remaining[1] == markerEndOfImage {
			result.content = append(result.content, remaining[:markerSize]...)
			return result, nil
		}
		if len(remaining) < segmentHeaderSize {
			return strippedJPEG{}, errTruncatedJPEG
		}
		marker := remaining[1]
		segmentSize := markerSize + int(binary.BigEndian.Uint16(remaining[markerSize:]))
		if segmentSize < segmentHeaderSize || segmentSize > len(remaining) {
			return strippedJPEG{}, errTruncatedJPEG
		}
		if marker == markerStartOfScan {
			if scanCount++; scanCount > maxScanCount {
				return strippedJPEG{}, fmt.Errorf("JPEG has more than %d scans", maxScanCount)
			}
			segmentSize += findMarker(remaining[segmentSize:])
		}
		segment := remaining[:segmentSize]
		if isSegmentRequired(marker, segment[segmentHeaderSize:]) {
			result.content = append(result.content, segment...)
			if marker == markerColorProfile {
				result.colorProfile = append(result.colorProfile, segment...)
			}
		}
		remaining = remaining[segmentSize:]
	}
}

// findMarker returns the index of the next marker, or len(data). Stuffed bytes, fill bytes and
// restart markers belong to a scan and are skipped.
func findMarker(data []byte) int {
	for index := 0; index+1 < len(data); index++ {
		if data[index] != markerPrefix {
			continue
		}
		next := data[index+1]
		isRestart := next >= markerFirstRestart && next <= markerLastRestart
		if next != 0 && next != markerPrefix && !isRestart {
			return index
		}
	}
	return len(data)
}

func isSegmentRequired(marker byte, payload []byte) bool {
	switch marker {
	case markerJFIF:
		// A longer payload embeds a thumbnail, which may show the image before it was cropped.
		return len(payload) == jfifPayloadSize && bytes.HasPrefix(payload, []byte("JFIF\x00"))
	case markerColorProfile:
		return bytes.HasPrefix(payload, []byte("ICC_PROFILE\x00"))
	case markerAdobe:
		return len(payload) == adobePayloadSize && bytes.HasPrefix(payload, []byte("Adobe"))
	default:
		return marker >= markerFirstFrame && marker < markerJFIF
	}
}
