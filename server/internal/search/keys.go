package search

import (
	"hash/crc32"
	"slices"

	"github.com/google/uuid"
)

// gramLengths are the indexed substring lengths, in ascending order. Lengths 1 and 2 serve short
// queries, which pg_trgm cannot; length 5 keeps a long word of frequent trigrams selective. Keys
// are stored, so a change here needs a migration that rebuilds search_documents.
var gramLengths = []int{1, 2, 3, 5}

// buildDocumentKeys returns the index keys of a message: its group's and those of every gram.
func buildDocumentKeys(groupID uuid.UUID, words []string) []int32 {
	keys := []int32{buildGroupKey(groupID)}
	for _, word := range words {
		characters := []rune(word)
		for _, gramLength := range gramLengths {
			keys = appendGramKeys(keys, characters, gramLength)
		}
	}
	return sortDistinct(keys)
}

// buildQueryKeys returns keys that every message containing words has: those of their longest grams.
func buildQueryKeys(words []string) []int32 {
	var keys []int32
	for _, word := range words {
		characters := []rune(word)
		fittingCount, _ := slices.BinarySearch(gramLengths, len(characters)+1)
		keys = appendGramKeys(keys, characters, gramLengths[fittingCount-1])
	}
	return sortDistinct(keys)
}

func buildGroupKey(groupID uuid.UUID) int32 { return int32(crc32.ChecksumIEEE(groupID[:])) }

// appendGramKeys hashes each substring of gramLength with FNV-1a over its code points. A collision
// only adds a candidate, which the query's patterns then reject.
func appendGramKeys(keys []int32, characters []rune, gramLength int) []int32 {
	const fnvOffsetBasis, fnvPrime = 2166136261, 16777619
	for start := 0; start+gramLength <= len(characters); start++ {
		hash := uint32(fnvOffsetBasis)
		for _, character := range characters[start : start+gramLength] {
			hash = (hash ^ uint32(character)) * fnvPrime
		}
		keys = append(keys, int32(hash))
	}
	return keys
}

func sortDistinct(keys []int32) []int32 {
	slices.Sort(keys)
	return slices.Compact(keys)
}
