package inspect

import (
	"errors"
	"io/fs"
	"math"
	"slices"

	"porchlight/server/api"
	"porchlight/server/internal/apperror"
)

const (
	maxVideoSeconds = 5 * 60
	// durationToleranceSeconds admits the last audio frame of a recording stopped at the limit.
	durationToleranceSeconds = 0.5
	// handlerNameOffset is the position, in an hdlr payload, of a name that may identify the camera.
	handlerNameOffset = 24
)

// retainedChildren lists, for the file ("") and each container, the boxes that playback needs.
// Every other box is erased: udta, meta, uuid, vendors' boxes, and free space with stale data.
var retainedChildren = map[string][]string{
	"":     {"ftyp", "styp", "moov", "mdat", "moof", "mfra", "sidx"},
	"moov": {"mvhd", "iods", "trak", "mvex"},
	"trak": {"tkhd", "tapt", "edts", "mdia"},
	"mdia": {"mdhd", "hdlr", "elng", "minf"},
	"minf": {"vmhd", "smhd", "nmhd", "gmhd", "sthd", "hmhd", "hdlr", "dinf", "stbl"},
	"moof": {"mfhd", "traf"},
	"traf": {"tfhd", "tfdt", "trun", "sdtp", "sbgp", "sgpd", "subs", "saiz", "saio", "senc"},
}

// Video holds a video's properties. Width and Height are as displayed, after rotation, and zero
// when the file does not state them.
type Video struct {
	Width           int
	Height          int
	DurationSeconds float64
}

// SanitizeVideo checks an MP4 or QuickTime file of size bytes, and erases its location and camera
// metadata in place. The size and the audio and video samples do not change.
func SanitizeVideo(file EditableFile, size int64) (Video, error) {
	video, err := sanitizeMovie(&boxFile{file: file, size: size})
	if _, isRefusal := errors.AsType[*apperror.Error](err); err == nil || isRefusal || isFileSystemError(err) {
		return video, err
	}
	return Video{}, apperror.New(api.ErrorCodeMediaInvalid, "video cannot be read: %v", err)
}

func isFileSystemError(err error) bool {
	_, isPathError := errors.AsType[*fs.PathError](err)
	return isPathError
}

func sanitizeMovie(file *boxFile) (Video, error) {
	movie, err := readMovie(file)
	if err != nil {
		return Video{}, err
	}
	videoIndex := slices.IndexFunc(movie.tracks, (*track).isVideo)
	if videoIndex < 0 {
		return Video{}, apperror.New(api.ErrorCodeMediaTypeUnsupported, "file has no video track")
	}
	if err := sanitizeFragments(file, movie); err != nil {
		return Video{}, err
	}
	seconds := math.Round(movie.getDurationSeconds()*1000) / 1000
	if seconds > maxVideoSeconds+durationToleranceSeconds {
		return Video{}, apperror.New(api.ErrorCodeMediaTooLong,
			"video duration of %.1f seconds exceeds the limit of %d seconds", seconds, maxVideoSeconds)
	}
	if err := eraseMetadataTracks(file, movie); err != nil {
		return Video{}, err
	}
	if err := eraseMetadataBoxes(file, file.getRoot()); err != nil {
		return Video{}, err
	}
	width, height := movie.tracks[videoIndex].getDisplaySize()
	return Video{Width: width, Height: height, DurationSeconds: seconds}, nil
}

// eraseMetadataTracks removes every track that is neither audio nor video. Action cameras and
// drones record a position per frame in such tracks.
func eraseMetadataTracks(file *boxFile, movie *movie) error {
	for _, track := range movie.tracks {
		if track.isAudioOrVideo() {
			continue
		}
		if err := zeroTrackSamples(file, track); err != nil {
			return err
		}
		// Fragments refer to the track, so in a fragmented file it remains, with zeroed samples.
		if !movie.isFragmented {
			if err := file.eraseBox(track.box); err != nil {
				return err
			}
		}
	}
	return nil
}

func eraseMetadataBoxes(file *boxFile, parent box) error {
	return file.visitChildren(parent, func(child box) error {
		if !slices.Contains(retainedChildren[parent.name], child.name) {
			return file.eraseBox(child)
		}
		switch child.name {
		case "mvhd", "tkhd", "mdhd":
			return zeroTimestamps(file, child)
		case "hdlr":
			nameOffset := min(child.payloadOffset+handlerNameOffset, child.endOffset)
			return file.zeroRange(nameOffset, child.endOffset-nameOffset)
		}
		if _, isContainer := retainedChildren[child.name]; isContainer {
			return eraseMetadataBoxes(file, child)
		}
		return nil
	})
}

// zeroTimestamps erases the creation and modification times that start a header box.
func zeroTimestamps(file *boxFile, header box) error {
	fields, versionAndFlags := file.openFields(header)
	if fields.err != nil {
		return fields.err
	}
	length := int64(8)
	if version := versionAndFlags >> 24; version == 1 {
		length = 16
	}
	return file.zeroRange(header.payloadOffset+fullBoxHeaderSize, length)
}
