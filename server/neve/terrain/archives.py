"""Writes PMTiles archives and extracts parts of them."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

from pmtiles import writer
from pmtiles.reader import MmapSource, Reader, all_tiles
from pmtiles.tile import Compression, TileType, zxy_to_tileid

from neve.terrain.geodesy import Bounds
from neve.terrain.tiles import Tile, list_tiles


@dataclass(frozen=True)
class Tileset:
    tile_type: TileType
    zooms: range
    metadata: dict[str, object]


def read_tiles(path: Path) -> Iterator[tuple[Tile, bytes]]:
    # `Reader.get` decodes the whole directory again for each tile.
    with path.open("rb") as file:
        for coordinates, content in all_tiles(MmapSource(file)):
            yield Tile(*coordinates), content


def read_tileset(path: Path) -> Tileset:
    with path.open("rb") as file:
        archive = Reader(MmapSource(file))
        header = archive.header()
        zooms = range(header["min_zoom"], header["max_zoom"] + 1)
        return Tileset(header["tile_type"], zooms, archive.metadata())


def write_archive(
    path: Path, tileset: Tileset, bounds: Bounds, render_tile: Callable[[Tile], bytes]
) -> None:
    """Write every tile that intersects `bounds`.

    Empty tiles are written too, so that a missing tile always means "not in this archive".
    """
    west, south, east, north = (round(edge * 1e7) for edge in bounds)
    is_vector = tileset.tile_type == TileType.MVT
    header = {
        "tile_type": tileset.tile_type,
        "tile_compression": Compression.GZIP if is_vector else Compression.NONE,
        "min_lon_e7": west,
        "min_lat_e7": south,
        "max_lon_e7": east,
        "max_lat_e7": north,
        "center_zoom": tileset.zooms[len(tileset.zooms) // 2],
        "center_lon_e7": (west + east) // 2,
        "center_lat_e7": (south + north) // 2,
    }
    with writer.write(path) as archive:
        for tile in list_tiles(bounds, tileset.zooms):
            archive.write_tile(zxy_to_tileid(*tile), render_tile(tile))
        archive.finalize(header, tileset.metadata)


def extract_archive(source_path: Path, output_path: Path, bounds: Bounds) -> None:
    """Copy the whole tiles that intersect `bounds`, which must be inside the source's bounds."""
    tileset = read_tileset(source_path)
    selected_tiles = set(list_tiles(bounds, tileset.zooms))
    contents = {
        tile: content for tile, content in read_tiles(source_path) if tile in selected_tiles
    }
    write_archive(output_path, tileset, bounds, lambda tile: contents[tile])
