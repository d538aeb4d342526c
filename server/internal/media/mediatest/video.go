package mediatest

import (
	"cmp"
	"slices"
)

const (
	// VideoSample is the content of a generated video's only frame.
	VideoSample = "compressed-video-frame"
	// CameraName is the handler name of every generated track.
	CameraName = "Lumora X9"
	// CreationTime is the creation time in every generated header box.
	CreationTime = "TIME"

	timescale = 1000
)

// Video describes a 1920 x 1080 file with one frame. The zero value is a valid 10-second MP4.
type Video struct {
	Brand       string
	HandlerType string
	// Milliseconds is the duration that the headers state.
	Milliseconds uint32
	// SampleMilliseconds is the duration of the frame, when it differs from the headers.
	SampleMilliseconds uint32
	IsRotated          bool
	IsFragmented       bool
	// HasLocationTrack adds a timed metadata track whose two samples hold Location.
	HasLocationTrack bool
	// FileBoxes, MovieBoxes and TrackBoxes are appended to the file, its moov and its video trak.
	FileBoxes, MovieBoxes, TrackBoxes []byte
}

// NewBox returns an ISO base media box.
func NewBox(name string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	return slices.Concat(encodeUint32s(uint32(8+len(payload))), []byte(name), payload)
}

// NewLocationBox returns the udta box in which Android cameras store Location.
func NewLocationBox() []byte {
	return NewBox("udta", NewBox("\xA9xyz", []byte{0, byte(len(Location)), 0x15, 0xC7}, []byte(Location)))
}

// Encode returns the file.
func (v Video) Encode() []byte {
	v.Milliseconds = cmp.Or(v.Milliseconds, 10_000)
	v.SampleMilliseconds = cmp.Or(v.SampleMilliseconds, v.Milliseconds)
	fileType := NewBox("ftyp", []byte(cmp.Or(v.Brand, "isom")), encodeUint32s(0))
	samples := NewBox("mdat", []byte(VideoSample))
	if v.HasLocationTrack {
		samples = NewBox("mdat", []byte(Location+VideoSample+Location))
	}
	if v.IsFragmented {
		v.Milliseconds = 0
		fragment := v.encodeFragment(uint32(len(v.encodeFragment(0))) + 8)
		return slices.Concat(fileType, v.encodeMovie(0), fragment, samples, v.FileBoxes)
	}
	return slices.Concat(fileType, samples, v.encodeMovie(uint32(len(fileType))+8), v.FileBoxes)
}

// getSampleOffsets returns the offsets of the frame and of the location samples around it.
func (v Video) getSampleOffsets(dataOffset uint32) (frame uint32, locations []uint32) {
	if !v.HasLocationTrack {
		return dataOffset, nil
	}
	frame = dataOffset + uint32(len(Location))
	return frame, []uint32{dataOffset, frame + uint32(len(VideoSample))}
}

func (v Video) encodeMovie(dataOffset uint32) []byte {
	frameOffset, locationOffsets := v.getSampleOffsets(dataOffset)
	children := [][]byte{
		NewBox("mvhd", encodeHeaderTimes(), encodeUint32s(timescale, v.Milliseconds), make([]byte, 80)),
		v.encodeTrack(1, cmp.Or(v.HandlerType, "vide"), VideoSample, []uint32{frameOffset}, v.TrackBoxes),
	}
	if v.HasLocationTrack {
		children = append(children, v.encodeTrack(2, "meta", Location, locationOffsets, nil))
	}
	if v.IsFragmented {
		children = append(children, NewBox("mvex",
			NewBox("trex", encodeUint32s(0, 1, 1, v.SampleMilliseconds, uint32(len(VideoSample)), 0)),
			NewBox("trex", encodeUint32s(0, 2, 1, 1, uint32(len(Location)), 0))))
	}
	return NewBox("moov", append(children, v.MovieBoxes)...)
}

func (v Video) encodeTrack(trackID uint32, handlerType, sample string, offsets []uint32, extraBoxes []byte) []byte {
	const one, minusOne = 0x0001_0000, 0xFFFF_0000
	matrix := encodeUint32s(one, 0, 0, 0, one, 0, 0, 0, 0x4000_0000)
	if v.IsRotated {
		matrix = encodeUint32s(0, one, 0, minusOne, 0, 0, 0, 0, 0x4000_0000)
	}
	if v.IsFragmented {
		offsets = nil
	}
	sampleCount := uint32(len(offsets))
	return NewBox("trak",
		NewBox("tkhd", encodeHeaderTimes(), encodeUint32s(trackID, 0, v.Milliseconds, 0, 0, 0, 0), matrix,
			encodeUint32s(1920<<16, 1080<<16)),
		NewBox("mdia",
			NewBox("mdhd", encodeHeaderTimes(), encodeUint32s(timescale, v.Milliseconds, 0)),
			NewBox("hdlr", make([]byte, 8), []byte(handlerType), make([]byte, 12), []byte(CameraName+"\x00")),
			NewBox("minf", NewBox("stbl",
				NewBox("stts", encodeUint32s(0, 1, sampleCount, v.SampleMilliseconds)),
				NewBox("stsc", encodeUint32s(0, 1, 1, 1, 1)),
				NewBox("stsz", encodeUint32s(0, uint32(len(sample)), sampleCount)),
				NewBox("stco", encodeUint32s(0, sampleCount), encodeUint32s(offsets...))))),
		extraBoxes)
}

func (v Video) encodeFragment(dataOffset uint32) []byte {
	const baseIsFragment, hasDataOffset = 0x02_0000, 0x01
	encodeRun := func(trackID, offset uint32) []byte {
		return NewBox("traf",
			NewBox("tfhd", encodeUint32s(baseIsFragment, trackID)),
			NewBox("trun", encodeUint32s(hasDataOffset, 1, offset)))
	}
	frameOffset, locationOffsets := v.getSampleOffsets(dataOffset)
	children := [][]byte{NewBox("mfhd", encodeUint32s(0, 1)), encodeRun(1, frameOffset)}
	for _, offset := range locationOffsets {
		children = append(children, encodeRun(2, offset))
	}
	return NewBox("moof", children...)
}

func encodeHeaderTimes() []byte { return []byte("\x00\x00\x00\x00" + CreationTime + CreationTime) }
