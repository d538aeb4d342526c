package inspect

import (
	"errors"
	"fmt"
	"slices"

	"github.com/abema/go-mp4"
)

// Flags of a trun box, from ISO/IEC 14496-12 section 8.8.8.
const (
	runHasDataOffset         = 0x001
	runHasFirstSampleFlags   = 0x004
	runHasSampleDurations    = 0x100
	runHasSampleSizes        = 0x200
	runHasSampleFlags        = 0x400
	runHasCompositionOffsets = 0x800
)

// zeroTrackSamples overwrites the samples that the tables of source describe.
func zeroTrackSamples(file *boxFile, source *track) error {
	if source.chunkOffsets.name == "" {
		return nil
	}
	offsets, _ := file.openFields(source.chunkOffsets)
	chunkCount := offsets.readUint32()
	sizes, _ := file.openFields(source.sampleSizes)
	constantSize, remainingSampleCount := sizes.readUint32(), sizes.readUint32()
	chunkRuns, _ := file.openFields(source.samplesPerChunk)
	remainingRunCount := chunkRuns.readUint32()
	nextRunFirstChunk := chunkRuns.readOptional(remainingRunCount > 0, 0)

	var samplesPerChunk uint32
	for chunkIndex := range chunkCount {
		if chunkIndex+1 == nextRunFirstChunk {
			samplesPerChunk = chunkRuns.readUint32()
			chunkRuns.readUint32() // Sample description index.
			remainingRunCount--
			nextRunFirstChunk = chunkRuns.readOptional(remainingRunCount > 0, 0)
		}
		highBits := offsets.readOptional(source.chunkOffsets.name == "co64", 0)
		offset := int64(highBits)<<32 | int64(offsets.readUint32())
		var length int64
		for range min(samplesPerChunk, remainingSampleCount) {
			if err := file.countOperation(); err != nil {
				return err
			}
			length += int64(sizes.readOptional(constantSize == 0, constantSize))
			remainingSampleCount--
		}
		if err := errors.Join(offsets.err, sizes.err, chunkRuns.err, file.countOperation()); err != nil {
			return fmt.Errorf("read sample tables of track %d: %w", source.header.TrackID, err)
		}
		if err := file.zeroRange(offset, length); err != nil {
			return err
		}
	}
	return nil
}

// fragmentReader holds the state that the boxes of one moof box share.
type fragmentReader struct {
	file           *boxFile
	movie          *movie
	fragmentOffset int64

	track      *track
	header     mp4.Tfhd
	baseOffset int64
	// dataOffset is where the previous run ended, and where a run without an offset starts.
	dataOffset int64
}

// sanitizeFragments adds the duration of each fragment to its track, and overwrites the samples
// of tracks that are neither audio nor video.
func sanitizeFragments(file *boxFile, movie *movie) error {
	return file.visitChildren(file.getRoot(), func(child box) error {
		if child.name != "moof" {
			return nil
		}
		reader := fragmentReader{file: file, movie: movie, fragmentOffset: child.offset, dataOffset: child.offset}
		return reader.readBoxes(child)
	})
}

func (r *fragmentReader) readBoxes(parent box) error {
	return r.file.visitChildren(parent, func(child box) error {
		switch parent.name + "/" + child.name {
		case "moof/traf":
			r.track = nil
			return r.readBoxes(child)
		case "traf/tfhd":
			return r.readTrackHeader(child)
		case "traf/trun":
			return r.readRun(child)
		}
		return nil
	})
}

func (r *fragmentReader) readTrackHeader(source box) error {
	if err := r.file.unmarshalBox(source, &r.header); err != nil {
		return err
	}
	trackIndex := slices.IndexFunc(r.movie.tracks, func(candidate *track) bool {
		return candidate.header.TrackID == r.header.TrackID
	})
	if trackIndex < 0 {
		return fmt.Errorf("fragment refers to unknown track %d", r.header.TrackID)
	}
	r.track = r.movie.tracks[trackIndex]

	defaults := r.movie.fragmentDefaults[r.header.TrackID]
	if !r.header.CheckFlag(mp4.TfhdDefaultSampleDurationPresent) {
		r.header.DefaultSampleDuration = defaults.DefaultSampleDuration
	}
	if !r.header.CheckFlag(mp4.TfhdDefaultSampleSizePresent) {
		r.header.DefaultSampleSize = defaults.DefaultSampleSize
	}
	if r.header.CheckFlag(mp4.TfhdBaseDataOffsetPresent) {
		r.dataOffset = int64(r.header.BaseDataOffset)
	} else if r.header.CheckFlag(mp4.TfhdDefaultBaseIsMoof) {
		r.dataOffset = r.fragmentOffset
	}
	r.baseOffset = r.dataOffset
	return nil
}

func (r *fragmentReader) readRun(source box) error {
	if r.track == nil {
		return errors.New("trun box precedes its tfhd box")
	}
	fields, flags := r.file.openFields(source)
	sampleCount := fields.readUint32()
	if flags&runHasDataOffset != 0 {
		r.dataOffset = r.baseOffset + int64(int32(fields.readUint32()))
	}
	fields.readOptional(flags&runHasFirstSampleFlags != 0, 0)
	var length int64
	for range sampleCount {
		r.track.sampleTicks += float64(fields.readOptional(flags&runHasSampleDurations != 0, r.header.DefaultSampleDuration))
		length += int64(fields.readOptional(flags&runHasSampleSizes != 0, r.header.DefaultSampleSize))
		fields.readOptional(flags&runHasSampleFlags != 0, 0)
		fields.readOptional(flags&runHasCompositionOffsets != 0, 0)
		if err := errors.Join(fields.err, r.file.countOperation()); err != nil {
			return fmt.Errorf("read fragment of track %d: %w", r.header.TrackID, err)
		}
	}
	r.dataOffset += length
	if r.track.isAudioOrVideo() {
		return nil
	}
	return r.file.zeroRange(r.dataOffset-length, length)
}
