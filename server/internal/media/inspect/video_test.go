package inspect_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/media/inspect"
	"porchlight/server/internal/media/mediatest"
)

// memoryFile panics on a write past its end.
type memoryFile []byte

func (f memoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(f).ReadAt(buffer, offset)
}

func (f memoryFile) WriteAt(data []byte, offset int64) (int, error) {
	return copy(f[offset:offset+int64(len(data)):len(f)], data), nil
}

func sanitizeVideo(content []byte) (inspect.Video, []byte, error) {
	file := memoryFile(slices.Clip(slices.Clone(content)))
	video, err := inspect.SanitizeVideo(file, int64(len(file)))
	return video, file, err
}

func TestSanitizeVideoReadsSizeAndDuration(t *testing.T) {
	for name, testCase := range map[string]struct {
		source   mediatest.Video
		expected inspect.Video
	}{
		"landscape": {mediatest.Video{Milliseconds: 12_500}, inspect.Video{Width: 1920, Height: 1080, DurationSeconds: 12.5}},
		"rotated":   {mediatest.Video{IsRotated: true}, inspect.Video{Width: 1080, Height: 1920, DurationSeconds: 10}},
		"fragmented": {
			mediatest.Video{IsFragmented: true, Milliseconds: 42_000},
			inspect.Video{Width: 1920, Height: 1080, DurationSeconds: 42},
		},
		"stopped at the limit": {mediatest.Video{Milliseconds: 300_040}, inspect.Video{Width: 1920, Height: 1080, DurationSeconds: 300.04}},
		"trimmed by an edit list": {
			mediatest.Video{SampleMilliseconds: 400_000, TrackBoxes: mediatest.NewBox("edts")},
			inspect.Video{Width: 1920, Height: 1080, DurationSeconds: 10},
		},
	} {
		t.Run(name, func(t *testing.T) {
			video, _, err := sanitizeVideo(testCase.source.Encode())
			require.NoError(t, err)
			require.Equal(t, testCase.expected, video)
		})
	}
}

func TestSanitizeVideoErasesTheLocationAndKeepsTheFrame(t *testing.T) {
	location := []byte(mediatest.Location)
	appleKeys := mediatest.NewBox("meta",
		mediatest.NewBox("keys", mediatest.NewBox("mdta", []byte("com.apple.quicktime.location.ISO6709"))),
		mediatest.NewBox("ilst", mediatest.NewBox("\x00\x00\x00\x01", mediatest.NewBox("data", location))))
	for name, source := range map[string]mediatest.Video{
		"udta of the movie":         {MovieBoxes: mediatest.NewLocationBox()},
		"loci of a track":           {TrackBoxes: mediatest.NewBox("udta", mediatest.NewBox("loci", location))},
		"Apple metadata keys":       {Brand: "qt  ", MovieBoxes: appleKeys},
		"XMP uuid box":              {FileBoxes: mediatest.NewBox("uuid", make([]byte, 16), location)},
		"stale data in free space":  {FileBoxes: mediatest.NewBox("free", location)},
		"trailer that is not a box": {FileBoxes: location},
		"timed metadata track":      {HasLocationTrack: true},
		"fragmented metadata track": {HasLocationTrack: true, IsFragmented: true},
	} {
		t.Run(name, func(t *testing.T) {
			content := source.Encode()
			require.Contains(t, string(content), "41.1496")

			_, sanitized, err := sanitizeVideo(content)

			require.NoError(t, err)
			require.NotContains(t, string(sanitized), "41.1496")
			require.Equal(t, bytes.Index(content, []byte(mediatest.VideoSample)), bytes.Index(sanitized, []byte(mediatest.VideoSample)))
		})
	}
}

func TestSanitizeVideoErasesTheCameraNameAndCreationTime(t *testing.T) {
	_, sanitized, err := sanitizeVideo(mediatest.Video{}.Encode())
	require.NoError(t, err)
	require.NotContains(t, string(sanitized), mediatest.CameraName)
	require.NotContains(t, string(sanitized), mediatest.CreationTime)
}

func TestSanitizeVideoLeavesASanitizedFileUnchanged(t *testing.T) {
	_, first, err := sanitizeVideo(mediatest.Video{HasLocationTrack: true, MovieBoxes: mediatest.NewLocationBox()}.Encode())
	require.NoError(t, err)
	_, second, err := sanitizeVideo(first)
	require.NoError(t, err)
	require.Equal(t, first, second)
}

func TestSanitizeVideoRefusesUnusableFiles(t *testing.T) {
	complete := mediatest.Video{}.Encode()
	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"301 seconds":                {mediatest.Video{Milliseconds: 301_000}.Encode(), "media_too_long"},
		"301 seconds in fragments":   {mediatest.Video{Milliseconds: 301_000, IsFragmented: true}.Encode(), "media_too_long"},
		"samples outlast the header": {mediatest.Video{SampleMilliseconds: 600_000}.Encode(), "media_too_long"},
		"audio only":                 {mediatest.Video{HandlerType: "soun"}.Encode(), "media_type_unsupported"},
		"truncated":                  {complete[:len(complete)-20], "media_invalid"},
		"no moov box":                {complete[:bytes.Index(complete, []byte("moov"))-4], "media_invalid"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := sanitizeVideo(testCase.content)
			requireRefusal(t, testCase.expectedCode, err)
		})
	}
}

func FuzzSanitizeVideo(f *testing.F) {
	f.Add(mediatest.Video{HasLocationTrack: true, MovieBoxes: mediatest.NewLocationBox()}.Encode())
	f.Add(mediatest.Video{HasLocationTrack: true, IsFragmented: true, IsRotated: true}.Encode())
	f.Fuzz(func(t *testing.T, content []byte) {
		video, _, err := sanitizeVideo(content)
		if err != nil {
			require.Regexp(t, "^media_(invalid|too_long|type_unsupported): ", err.Error())
			return
		}
		require.True(t, video.DurationSeconds >= 0 && video.DurationSeconds <= 300.5, "duration %v", video.DurationSeconds)
	})
}
