package inspect

import (
	"encoding/binary"
	"errors"
	"fmt"
	"math"

	"github.com/abema/go-mp4"
)

const maxTrackCount = 64

// movie is the content of a moov box.
type movie struct {
	header       mp4.Mvhd
	tracks       []*track
	isFragmented bool
	// fragmentDefaults are the trex boxes, by track ID.
	fragmentDefaults map[uint32]mp4.Trex
}

type track struct {
	box         box
	header      mp4.Tkhd
	mediaHeader mp4.Mdhd
	handlerType string
	hasEditList bool
	// sampleTicks is the total duration of the samples, in mediaHeader.Timescale units.
	sampleTicks float64
	// The sample tables: stsz, stsc, and stco or co64.
	sampleSizes, samplesPerChunk, chunkOffsets box
}

func readMovie(file *boxFile) (*movie, error) {
	result := &movie{fragmentDefaults: map[uint32]mp4.Trex{}}
	movieBoxCount := 0
	err := file.visitChildren(file.getRoot(), func(child box) error {
		if child.name != "moov" {
			return nil
		}
		movieBoxCount++
		return result.readBoxes(file, child)
	})
	if err != nil {
		return nil, err
	}
	if movieBoxCount != 1 {
		return nil, fmt.Errorf("expected 1 moov box, found %d", movieBoxCount)
	}
	if result.header.Timescale == 0 {
		return nil, errors.New("movie timescale is 0")
	}
	return result, nil
}

func (m *movie) readBoxes(file *boxFile, parent box) error {
	return file.visitChildren(parent, func(child box) error {
		if max(len(m.tracks), len(m.fragmentDefaults)) > maxTrackCount {
			return fmt.Errorf("file has more than %d tracks", maxTrackCount)
		}
		switch parent.name + "/" + child.name {
		case "moov/mvhd":
			return file.unmarshalBox(child, &m.header)
		case "moov/trak":
			added := &track{box: child}
			m.tracks = append(m.tracks, added)
			return added.readBoxes(file, child)
		case "moov/mvex":
			m.isFragmented = true
			return m.readBoxes(file, child)
		case "mvex/trex":
			var defaults mp4.Trex
			err := file.unmarshalBox(child, &defaults)
			m.fragmentDefaults[defaults.TrackID] = defaults
			return err
		}
		return nil
	})
}

func (t *track) readBoxes(file *boxFile, parent box) error {
	return file.visitChildren(parent, func(child box) error {
		switch parent.name + "/" + child.name {
		case "trak/mdia", "mdia/minf", "minf/stbl":
			return t.readBoxes(file, child)
		case "trak/tkhd":
			return file.unmarshalBox(child, &t.header)
		case "trak/edts":
			t.hasEditList = true
		case "mdia/mdhd":
			return file.unmarshalBox(child, &t.mediaHeader)
		case "mdia/hdlr":
			fields, _ := file.openFields(child)
			fields.readUint32() // QuickTime's component type.
			t.handlerType = string(binary.BigEndian.AppendUint32(nil, fields.readUint32()))
			return fields.err
		case "stbl/stts":
			fields, _ := file.openFields(child)
			for entryCount := fields.readUint32(); entryCount > 0 && fields.err == nil; entryCount-- {
				sampleCount, sampleDuration := fields.readUint32(), fields.readUint32()
				// Some recorders store a negative duration to correct a timestamp.
				t.sampleTicks += float64(sampleCount) * float64(int32(sampleDuration))
			}
			return fields.err
		case "stbl/stsz":
			t.sampleSizes = child
		case "stbl/stsc":
			t.samplesPerChunk = child
		case "stbl/stco", "stbl/co64":
			t.chunkOffsets = child
		}
		return nil
	})
}

// getDurationSeconds returns the longest duration that the headers or the samples state.
func (m *movie) getDurationSeconds() float64 {
	seconds := convertTicksToSeconds(m.header.GetDuration(), m.header.Timescale)
	for _, track := range m.tracks {
		if !track.isAudioOrVideo() {
			continue
		}
		seconds = max(seconds, convertTicksToSeconds(track.header.GetDuration(), m.header.Timescale))
		// A trimmed video keeps samples that its edit list skips.
		if (m.isFragmented || !track.hasEditList) && track.mediaHeader.Timescale > 0 {
			seconds = max(seconds, track.sampleTicks/float64(track.mediaHeader.Timescale))
		}
	}
	return seconds
}

func convertTicksToSeconds(ticks uint64, timescale uint32) float64 {
	if isUnknown := ticks == math.MaxUint32 || ticks == math.MaxUint64; isUnknown {
		return 0
	}
	return float64(ticks) / float64(timescale)
}

func (t *track) isVideo() bool { return t.handlerType == "vide" }

func (t *track) isAudioOrVideo() bool { return t.isVideo() || t.handlerType == "soun" }

func (t *track) getDisplaySize() (width, height int) {
	width, height = int(t.header.GetWidthInt()), int(t.header.GetHeightInt())
	cosine, sine := float64(t.header.Matrix[0]), float64(t.header.Matrix[1])
	if math.Abs(sine) > math.Abs(cosine) {
		return height, width
	}
	return width, height
}
